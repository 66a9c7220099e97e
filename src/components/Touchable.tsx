import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { effects } from '../styles/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** Anything that can be tapped: it has a role, and shows when it is pressed or disabled. */
export function Touchable({ style, role = 'button', onPress, ...rest }: Props) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && effects.pressed,
        rest.disabled && effects.disabled,
      ]}
      {...rest}
    />
  );
}
