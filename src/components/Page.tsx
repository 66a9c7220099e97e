import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../styles/colors';
import { sizes, spacing } from '../styles/spacing';

/** A screen's outer frame, clear of the keyboard and the home bar. */
export function Page({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  // Android 15 no longer resizes the window for the keyboard, so both platforms need the padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.page, { paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function PageBody({ children }: PropsWithChildren) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

/** Keeps a form's main action in view below its scrolling body. */
export function PageFooter({ children }: PropsWithChildren) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flexGrow: 1, gap: spacing.regular, padding: spacing.regular },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.regular,
    paddingVertical: spacing.medium,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
});
