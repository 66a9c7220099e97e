import type { Zone } from '@lagan/domain/cases/items';
import { formatNumber } from '@lagan/domain/numbers';
import { useTranslation } from 'react-i18next';
import type { FoundWrecks } from '../../hooks/useZoneWrecks';
import { formatArea } from '../../i18n/formatArea';
import { StatTiles } from '../StatTiles';

interface Props {
  zone: Zone;
  wrecks: FoundWrecks | null;
  isOnCard?: boolean;
}

export function ZoneTiles({ zone, wrecks, isOnCard }: Props) {
  const { t } = useTranslation();
  const isPartial = wrecks?.isComplete === false;
  const area = { value: formatArea(zone.areaKm2), label: t('zones.areaUnit') };
  const count = {
    value: wrecks ? formatNumber(wrecks.count) : t('zones.wrecks.counting'),
    label: t(isPartial ? 'zones.wrecks.soFar' : 'zones.wrecks.inside', {
      count: wrecks?.count ?? 0,
    }),
  };

  return <StatTiles stats={[area, count]} isOnCard={isOnCard} />;
}
