import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../styles/spacing';

/** How far down a full-bleed map its row of floating controls reaches. */
export function useTopControlsHeight(): number {
  return useSafeAreaInsets().top + spacing.medium + sizes.touchTarget;
}
