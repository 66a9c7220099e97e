import { StyleSheet } from 'react-native';
import { colors } from '../styles/colors';
import { radius } from '../styles/spacing';
import { effects } from '../styles/theme';
import { IconButton, type IconButtonProps } from './IconButton';

/** A white button that floats over a map or a picture. */
export function RoundButton({ color = 'text', style, ...rest }: IconButtonProps) {
  return <IconButton color={color} style={[styles.button, style]} {...rest} />;
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.round, backgroundColor: colors.page, ...effects.floating },
});
