export const spacing = {
  tiny: 4,
  small: 8,
  medium: 12,
  regular: 16,
  large: 24,
  wide: 32,
  huge: 48,
} as const;

export const radius = { control: 8, card: 12, sheet: 20, round: 999 } as const;

export const sizes = {
  border: 1,
  outline: 2,
  stripe: 4,
  iconSmall: 16,
  iconMedium: 20,
  icon: 24,
  iconLarge: 36,
  badge: 40,
  touchTarget: 48,
  tabBar: 72,
  thumbnail: 72,
  boardCard: 84,
  mark: 88,
  textArea: 120,
  guideWords: 176,
  miniMap: 200,
  headerImage: 220,
} as const;
