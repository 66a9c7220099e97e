import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { colors } from '../styles/colors';
import { sizes } from '../styles/spacing';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: keyof typeof colors;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, color, style, ...rest }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
