import type { StackNavigationOptions } from '@react-navigation/stack';

export const stackOptions: StackNavigationOptions = {
  headerShown: false,
  // A card of unbounded height would make each list render all of its rows.
  cardStyle: { flex: 1 },
};
