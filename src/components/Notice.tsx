import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radius, sizes, spacing } from '../styles/spacing';
import { AlertText } from './AlertText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { tones, type Tone } from './tones';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'info', icon = 'information-outline', action }: Props) {
  const { text, ground, stripe } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[ground], borderColor: colors[stripe] }]}>
      <Icon name={icon} color={text} size={sizes.iconMedium} />
      <AlertText variant="label" color={text} style={styles.message}>
        {message}
      </AlertText>
      {action && <Button variant="quiet" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    borderLeftWidth: sizes.stripe,
    borderRadius: radius.control,
  },
  message: { flex: 1, paddingVertical: spacing.medium },
});
