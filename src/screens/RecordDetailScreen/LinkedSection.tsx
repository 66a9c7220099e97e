import type { RecordSummary } from '@lagan/domain/archive/listing';
import { RecordCard } from '../../components/records/RecordCard';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../navigation/routes';

export function LinkedSection({ title, records }: { title: string; records: RecordSummary[] }) {
  const navigation = useAppNavigation();
  if (records.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {records.map(record => (
        <RecordCard
          key={record.id}
          record={record}
          onPress={() => navigation.push('RecordDetail', { recordId: record.id })}
        />
      ))}
    </Section>
  );
}
