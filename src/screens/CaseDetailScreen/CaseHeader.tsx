import type { Case } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { HeaderBand } from '../../components/HeaderBand';
import { MenuButton } from '../../components/MenuRow';
import { useCaseMenu } from '../../hooks/useCaseMenu';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { describeCase } from '../../i18n/describeCase';
import { useAppNavigation } from '../../navigation/routes';
import type { SubTab } from './SubTabs';

export function CaseHeader({ item, subTab }: { item: Case; subTab: SubTab }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const close = useCloseScreen();
  const { edit, changeStatus, remove } = useCaseMenu(item, close);
  const openToGo = () => navigation.navigate('CaseToGo', { caseId: item.id });
  const toGo: SheetAction[] = [
    { label: t('caseToGo.keep.title'), icon: 'cloud-download-outline', onPress: openToGo },
    { label: t('caseToGo.export.title'), icon: 'export-variant', onPress: openToGo },
  ];

  return (
    <HeaderBand
      title={item.title}
      subtitle={describeCase(t, item)}
      help={subTab}
      actions={
        <MenuButton
          color="onPrimary"
          title={item.title}
          actions={[edit, ...toGo, changeStatus, remove]}
        />
      }
    />
  );
}
