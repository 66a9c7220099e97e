import { useQuery } from '@tanstack/react-query';
import { MissingRecordPage } from '../../components/records/MissingRecordPage';
import { useAccount } from '../../contexts/AccountContext';
import type { ScreenProps } from '../../navigation/routes';
import { WreckForm } from './WreckForm';

function ExistingRecordEditor({ recordId }: { recordId: string }) {
  const query = useQuery(useAccount().archive.recordToEditQuery(recordId));
  return query.data ? <WreckForm wreck={query.data} /> : <MissingRecordPage query={query} />;
}

export function RecordEditorScreen({ route: { params } }: ScreenProps<'RecordEditor'>) {
  return 'recordId' in params ? <ExistingRecordEditor recordId={params.recordId} /> : <WreckForm />;
}
