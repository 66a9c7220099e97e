import { StyleSheet } from 'react-native';
import { colors } from '../styles/colors';
import { radius, sizes } from '../styles/spacing';

export const markerLayers = {
  route: 1,
  port: 2,
  wreck: 3,
  cluster: 4,
  selected: 5,
  point: 6,
} as const;

export const markerStyles = StyleSheet.create({
  square: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.outline,
    borderColor: colors.onPrimary,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});
