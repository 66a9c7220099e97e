import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../styles/colors';
import { radius, spacing } from '../styles/spacing';
import { Brand } from './Brand';
import { Page } from './Page';
import { ScreenStatusBar } from './ScreenStatusBar';
import { SeaGradient } from './SeaGradient';
import { Text } from './Text';

/** The mark on blue above a white panel, for the screens that lead into the app. */
export function BrandedPage({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Page>
      <ScreenStatusBar ground="dark" />
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.sea}>
          <SeaGradient />
          <Brand />
        </View>
        <View style={styles.panel}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
          <Text variant="caption" color="textSecondary" align="center" style={styles.footnote}>
            {t('common.researchOnly')}
          </Text>
        </View>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: colors.primary },
  content: { flexGrow: 1 },
  sea: {
    flexGrow: 2,
    justifyContent: 'center',
    paddingTop: spacing.regular,
    paddingBottom: spacing.regular + radius.sheet,
  },
  panel: {
    flexGrow: 1,
    gap: spacing.medium,
    marginTop: -radius.sheet,
    padding: spacing.large,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  footnote: { marginTop: 'auto' },
});
