import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../styles/spacing';

function Gap() {
  return <View style={styles.gap} />;
}

/** A long list of cards that renders only those in view. */
export function CardList<Item>({
  header,
  ...props
}: FlashListProps<Item> & { header?: ReactNode }) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a new first card arrives above the top edge, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* Takes a gap after the last thing above it, and no room when there is nothing. */}
          <View />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The last card can scroll clear of a floating button.
  content: { padding: spacing.regular, paddingBottom: sizes.touchTarget + spacing.huge },
  header: { gap: spacing.medium },
  gap: { height: spacing.medium },
});
