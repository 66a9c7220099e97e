import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radius, sizes, spacing } from '../styles/spacing';
import { barTextGrowth } from '../styles/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Choice> {
  choices: readonly Choice[];
  chosen: Choice;
  labelOf: (choice: Choice) => string;
  onChoose: (choice: Choice) => void;
}

export function Segments<Choice extends string>(props: Props<Choice>) {
  const { choices, chosen, labelOf, onChoose } = props;
  return (
    <View role="radiogroup" style={styles.row}>
      {choices.map(choice => (
        <Touchable
          key={choice}
          role="radio"
          aria-checked={choice === chosen}
          onPress={() => onChoose(choice)}
          style={[styles.segment, choice === chosen && styles.chosen]}
        >
          <Text
            variant="label"
            color={choice === chosen ? 'onPrimary' : 'text'}
            align="center"
            maxFontSizeMultiplier={barTextGrowth}
          >
            {labelOf(choice)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  segment: {
    flexGrow: 1,
    minWidth: '28%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
});
