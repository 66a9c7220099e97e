import { recordTypeSchema, type RecordType } from '@lagan/domain/archive/commonFields';
import { toggled } from '@lagan/domain/lists';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/form/Field';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../styles/colors';
import { radius, sizes, spacing } from '../../styles/spacing';

interface Props {
  chosen: RecordType[];
  onChange: (types: RecordType[]) => void;
}

export function TypeChoices({ chosen, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Field label={t('explore.filters.type')}>
      <View style={styles.row}>
        {recordTypeSchema.options.map(type => (
          <Touchable
            key={type}
            role="checkbox"
            aria-checked={chosen.includes(type)}
            onPress={() => onChange(toggled(chosen, type))}
            style={[styles.chip, chosen.includes(type) && styles.chosen]}
          >
            <Text variant="label" color={chosen.includes(type) ? 'onPrimary' : 'primary'}>
              {t(`explore.filters.types.${type}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  chip: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
  chosen: { backgroundColor: colors.primary },
});
