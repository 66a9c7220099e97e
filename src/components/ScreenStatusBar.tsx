import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Screens in other tabs stay mounted, so only the one in front may set the status bar. */
export function ScreenStatusBar({ ground }: { ground: 'dark' | 'light' }) {
  const isFocused = useIsFocused();
  return isFocused && <StatusBar barStyle={ground === 'dark' ? 'light-content' : 'dark-content'} />;
}
