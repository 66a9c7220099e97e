import type { Zone } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { HeaderBand } from '../../components/HeaderBand';
import { MenuButton } from '../../components/MenuRow';
import { useItemMenu } from '../../hooks/useItemMenu';
import { useAppNavigation } from '../../navigation/routes';

export function ZoneHeader({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { edit, remove } = useItemMenu(zone, navigation.goBack);

  return (
    <HeaderBand
      title={zone.name}
      subtitle={t(`zones.kinds.${zone.kind}`)}
      actions={<MenuButton color="onPrimary" title={zone.name} actions={[edit, remove]} />}
    />
  );
}
