import type { Zone } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { HeaderBand } from '../../components/HeaderBand';
import { MenuButton } from '../../components/MenuRow';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useItemMenu } from '../../hooks/useItemMenu';

export function ZoneHeader({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const close = useCloseScreen();
  const { edit, remove } = useItemMenu(zone, close);

  return (
    <HeaderBand
      title={zone.name}
      subtitle={t(`zones.kinds.${zone.kind}`)}
      actions={<MenuButton color="onPrimary" title={zone.name} actions={[edit, remove]} />}
    />
  );
}
