import { createContext, useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useProvided } from './useProvided';

/** Covers the screens, and returns the way to uncover them. */
type Cover = () => () => void;

const SheetContext = createContext<Cover | null>(null);

/** Sheets render here, over the screens, which screen readers skip while one is open. */
export function SheetHost({ children }: PropsWithChildren) {
  const [openSheets, setOpenSheets] = useState(0);

  const cover = useCallback(() => {
    setOpenSheets(count => count + 1);
    return () => setOpenSheets(count => count - 1);
  }, []);

  return (
    <SheetContext value={cover}>
      <Portal.Host>
        {/* Never flattened, or each sheet would move the native map to a new parent. */}
        <View collapsable={false} aria-hidden={openSheets > 0} style={styles.screens}>
          {children}
        </View>
      </Portal.Host>
    </SheetContext>
  );
}

export function useCoverScreens() {
  const cover = useProvided(SheetContext);
  useEffect(() => cover(), [cover]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
