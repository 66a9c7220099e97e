import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../styles/colors';
import { sizes, spacing } from '../styles/spacing';
import { barTextGrowth } from '../styles/typography';
import { HelpButton, type HelpTopic } from './HelpButton';
import { IconButton } from './IconButton';
import { ScreenStatusBar } from './ScreenStatusBar';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** The first screen of a tab has a larger title and no way back. */
  isTabRoot?: boolean;
  help?: HelpTopic;
  actions?: ReactNode;
}

export function HeaderBand(props: PropsWithChildren<Props>) {
  const { title, subtitle, isTabRoot = false, help, actions, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.band, { paddingTop: insets.top + spacing.medium }]}>
      <ScreenStatusBar ground="dark" />
      <View style={styles.row}>
        {!isTabRoot && (
          <IconButton
            icon="arrow-left"
            color="onPrimary"
            label={t('common.back')}
            onPress={navigation.goBack}
            style={styles.back}
          />
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={isTabRoot ? 'title' : 'titleSmall'}
            color="onPrimary"
            numberOfLines={2}
            maxFontSizeMultiplier={barTextGrowth}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="bodySmall"
              color="onPrimary"
              numberOfLines={2}
              maxFontSizeMultiplier={barTextGrowth}
            >
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.actions}>
          {help && <HelpButton topic={help} />}
          {actions}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    gap: spacing.medium,
    paddingHorizontal: spacing.regular,
    paddingBottom: spacing.medium,
    backgroundColor: colors.primary,
  },
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  back: { marginLeft: -spacing.medium },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', marginRight: -spacing.medium },
});
