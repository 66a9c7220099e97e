import type { RecordSummary } from '@lagan/domain/archive/listing';
import { recordPeriod } from '@lagan/domain/archive/record';
import { countryName } from '@lagan/domain/countries';
import { formatPeriod } from '@lagan/domain/years';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radius, sizes } from '../../styles/spacing';
import { Icon } from '../Icon';
import { LinkRow } from '../LinkRow';
import { Pill, PillRow } from '../Pill';
import { recordIcons } from './recordIcons';

export function RecordCard({ record, onPress }: { record: RecordSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const country = countryName(record.countryCode);
  const period = recordPeriod(record);

  return (
    <LinkRow
      title={record.title}
      detail={period ? `${country} · ${formatPeriod(period)}` : country}
      onPress={onPress}
      picture={
        <View style={styles.thumbnail}>
          <Icon name={recordIcons[record.type]} color="primary" size={sizes.iconLarge} />
        </View>
      }
    >
      <PillRow>
        {record.status === 'draft' && <Pill tone="caution" label={t('records.statuses.draft')} />}
      </PillRow>
    </LinkRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
});
