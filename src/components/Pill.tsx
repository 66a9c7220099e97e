import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radius, sizes, spacing } from '../styles/spacing';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'info', icon }: Props) {
  const { text, ground } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[ground] }]}>
      {icon && <Icon name={icon} color={text} size={sizes.iconSmall} />}
      <Text variant="labelSmall" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function PillRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
