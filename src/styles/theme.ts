import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors } from './colors';
import { fonts } from './typography';

export const effects = {
  floating: { boxShadow: `0 2px 6px ${colors.shadow}` },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
} as const;

export const durations = { transition: 200 } as const;

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primaryTint,
    onPrimaryContainer: colors.primaryDeep,
    secondary: colors.cyan,
    secondaryContainer: colors.primaryTint,
    onSecondaryContainer: colors.primaryDeep,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.page,
    onSurface: colors.text,
    surfaceVariant: colors.border,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.fieldBorder,
    outlineVariant: colors.border,
    inverseSurface: colors.text,
    inverseOnSurface: colors.page,
    inversePrimary: colors.water,
    error: colors.error,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.page,
      level2: colors.page,
      level3: colors.page,
      level4: colors.page,
      level5: colors.page,
    },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.error,
  },
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
    medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
    bold: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
  },
};
