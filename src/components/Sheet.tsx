import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCoverScreens } from '../contexts/SheetContext';
import { useBackButton } from '../hooks/useBackButton';
import { colors } from '../styles/colors';
import { radius, spacing } from '../styles/spacing';
import { durations } from '../styles/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** A sheet with a long list takes the whole height, so that it holds still while filtering. */
  isTall?: boolean;
}

/**
 * A bottom sheet, open for as long as it is rendered. It is not a native modal, because iOS drops
 * a dialog or picker that opens while a native modal is closing.
 */
export function Sheet(props: PropsWithChildren<Props>) {
  // It would lie over whichever screen is in front, so it waits for its own.
  return useIsFocused() && <OpenSheet {...props} />;
}

function OpenSheet({ title, onClose, isTall, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useBackButton(onClose);
  useCoverScreens();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <KeyboardAvoidingView aria-modal role="dialog" behavior="padding" style={styles.layer}>
        <Pressable
          aria-hidden
          onPress={onClose}
          style={[!isTall && styles.grow, { minHeight: insets.top + spacing.wide }]}
        />
        <Animated.View
          entering={FadeInDown.duration(durations.transition)}
          style={[
            styles.sheet,
            isTall && styles.fill,
            { paddingBottom: insets.bottom + spacing.regular },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, backgroundColor: colors.scrim },
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    gap: spacing.medium,
    paddingTop: spacing.small,
    paddingHorizontal: spacing.regular,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.medium },
});
