import type { Case } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { HeaderBand } from '../../components/HeaderBand';
import { MenuButton } from '../../components/MenuRow';
import { useCaseMenu } from '../../hooks/useCaseMenu';
import { describeCase } from '../../i18n/describeCase';
import { useAppNavigation } from '../../navigation/routes';
import type { SubTab } from './SubTabs';

export function CaseHeader({ item, subTab }: { item: Case; subTab: SubTab }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { edit, changeStatus, remove } = useCaseMenu(item, navigation.goBack);

  return (
    <HeaderBand
      title={item.title}
      subtitle={describeCase(t, item)}
      help={subTab}
      actions={
        <MenuButton color="onPrimary" title={item.title} actions={[edit, changeStatus, remove]} />
      }
    />
  );
}
