import type { StackNavigationOptions } from '@react-navigation/stack';
import { spacing } from '../styles/spacing';

export const stackOptions: StackNavigationOptions = {
  headerShown: false,
  // A card of unbounded height would make each list render all of its rows.
  cardStyle: { flex: 1 },
  // By default iOS's swipe back takes 50 points, and with them drags meant for a map or a pager.
  gestureResponseDistance: spacing.large,
};
