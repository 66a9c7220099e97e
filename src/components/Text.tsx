import { Text as NativeText, type TextProps } from 'react-native';
import { colors } from '../styles/colors';
import { typography } from '../styles/typography';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: keyof typeof colors;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...rest }: Props) {
  return (
    <NativeText
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...rest}
    />
  );
}
