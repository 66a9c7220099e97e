import type { TradeRecord } from '@lagan/domain/archive/record';
import { formatPosition } from '@lagan/domain/positions';
import { useTranslation } from 'react-i18next';
import { MiniMap } from '../../map/MiniMap';
import { portMarker } from '../../map/portMarker';
import { LinkedSection } from './LinkedSection';
import { ListSection } from './ListSection';
import { ProseSection } from './ProseSection';

export function TradeSections({ trade }: { trade: TradeRecord }) {
  const { t } = useTranslation();
  const { ports } = trade;
  const markers = ports.map((port, index) =>
    portMarker({ key: String(index), name: port.name, position: port }),
  );

  return (
    <>
      <ProseSection title={t('records.narrative')} text={trade.narrative} />
      <LinkedSection title={t('records.routes')} records={trade.linked} />
      <ListSection
        title={t('records.cargoes')}
        icon="package-variant-closed"
        entries={trade.cargoes.map(text => ({ text }))}
      />
      <ListSection
        title={t('records.ports')}
        icon="lighthouse"
        entries={ports.map(port => ({ text: port.name, detail: formatPosition(port) }))}
      >
        <MiniMap label={t('records.portsMap')} framed={ports} markers={markers} />
      </ListSection>
      <ProseSection title={t('records.context')} text={trade.context} />
      <ListSection
        title={t('records.curiosities')}
        icon="lightbulb-on-outline"
        entries={trade.curiosities.map(text => ({ text }))}
      />
    </>
  );
}
