import { formatPeriod } from '@lagan/domain/years';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { recordIcons } from '../../../components/records/recordIcons';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { firstPins, type FoundWrecks } from '../../../hooks/useZoneWrecks';
import { useAppNavigation } from '../../../navigation/routes';
import { sizes, spacing } from '../../../styles/spacing';

const LISTED_WRECKS = 3;

export function FirstWrecks({ wrecks, onSeeAll }: { wrecks: FoundWrecks; onSeeAll: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <>
      {firstPins(wrecks, LISTED_WRECKS).map(({ id, title, period }) => (
        <Touchable
          key={id}
          onPress={() => navigation.push('RecordDetail', { recordId: id })}
          style={styles.row}
        >
          <Icon name={recordIcons.wreck} color="primary" size={sizes.iconMedium} />
          <Text variant="bodySmall" numberOfLines={2} style={styles.title}>
            {period
              ? t('zones.wrecks.titleAndPeriod', { title, period: formatPeriod(period) })
              : title}
          </Text>
          <Icon name="chevron-right" size={sizes.iconMedium} />
        </Touchable>
      ))}
      {wrecks.count > LISTED_WRECKS && (
        <Button
          variant="quiet"
          label={t('zones.wrecks.seeAll', { count: wrecks.count })}
          onPress={onSeeAll}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
  },
  title: { flex: 1, minWidth: 0 },
});
