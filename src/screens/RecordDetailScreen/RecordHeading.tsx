import { recordPeriod, type ArchiveRecord } from '@lagan/domain/archive/record';
import { countryName } from '@lagan/domain/countries';
import { formatPeriod } from '@lagan/domain/years';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill, PillRow } from '../../components/Pill';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/spacing';

// In the largest type, a longer title would push the record's buttons off the screen.
const LONG_TITLE = 60;

export function RecordHeading({ record }: { record: ArchiveRecord }) {
  const { t } = useTranslation();
  const period = recordPeriod(record);
  const isLong = record.title.length > LONG_TITLE;

  return (
    <View style={styles.heading}>
      <Text role="heading" variant={isLong ? 'heading' : 'title'} selectable>
        {record.title}
      </Text>
      <PillRow>
        <Pill label={t(`records.types.${record.type}`)} />
        <Pill tone="neutral" label={countryName(record.countryCode)} />
        {period && <Pill tone="neutral" label={formatPeriod(period)} />}
        {record.status === 'draft' && <Pill tone="caution" label={t('records.statuses.draft')} />}
      </PillRow>
      {record.summary !== '' && (
        <Text color="textSecondary" selectable>
          {record.summary}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.medium },
});
