import type { ArchiveRecord } from '@lagan/domain/archive/record';
import { ExpeditionSections } from './ExpeditionSections';
import { RouteSections } from './RouteSections';
import { TradeSections } from './TradeSections';
import { WreckSections } from './WreckSections';

export function RecordSections({ record }: { record: ArchiveRecord }) {
  switch (record.type) {
    case 'wreck':
      return <WreckSections wreck={record} />;
    case 'expedition':
      return <ExpeditionSections expedition={record} />;
    case 'trade':
      return <TradeSections trade={record} />;
    case 'route':
      return <RouteSections route={record} />;
  }
}
