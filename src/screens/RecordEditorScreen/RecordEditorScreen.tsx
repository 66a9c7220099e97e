import { useQuery } from '@tanstack/react-query';
import { MissingRecordPage } from '../../components/records/MissingRecordPage';
import { useAccount } from '../../contexts/AccountContext';
import type { ScreenProps } from '../../navigation/routes';
import { ExpeditionForm } from './ExpeditionForm';
import { RouteForm } from './RouteForm';
import { TradeForm } from './TradeForm';
import { WreckForm } from './WreckForm';

const blankForms = {
  wreck: <WreckForm />,
  expedition: <ExpeditionForm />,
  trade: <TradeForm />,
  route: <RouteForm />,
};

function FilledForm({ recordId }: { recordId: string }) {
  const { archive } = useAccount();
  // Editing starts from the server's newest version, which must then hold still to catch conflicts.
  const query = useQuery({
    ...archive.recordQuery(recordId),
    queryKey: ['recordToEdit', recordId],
    staleTime: 'static',
    gcTime: 0,
  });
  const record = query.data;

  switch (record?.type) {
    case undefined:
      return <MissingRecordPage query={query} />;
    case 'wreck':
      return <WreckForm wreck={record} />;
    case 'expedition':
      return <ExpeditionForm expedition={record} />;
    case 'trade':
      return <TradeForm trade={record} />;
    case 'route':
      return <RouteForm route={record} />;
  }
}

export function RecordEditorScreen({ route: { params } }: ScreenProps<'RecordEditor'>) {
  return 'recordId' in params ? <FilledForm recordId={params.recordId} /> : blankForms[params.type];
}
