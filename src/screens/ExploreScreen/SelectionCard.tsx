import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useBackButton } from '../../hooks/useBackButton';
import type { Pin } from '../../services/pins/indexedPage';
import { colors } from '../../styles/colors';
import { radius, spacing } from '../../styles/spacing';
import { effects } from '../../styles/theme';
import { SharedSpotList } from './SharedSpotList';
import { WreckPreview } from './WreckPreview';

interface Props {
  pins: Pin[];
  onOpen: (recordId: string) => void;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

/** Previews one wreck, or lists several that share a spot. The map stays usable above it. */
export function SelectionCard({ pins, onOpen, onClose, onHeightChange }: Props) {
  const { t } = useTranslation();
  const [first] = pins;
  const isList = pins.length > 1;
  useBackButton(onClose, useIsFocused());

  return (
    <View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.card, isList && styles.tall]}
    >
      <View style={styles.header}>
        <Text
          role="heading"
          aria-live="polite"
          variant="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {isList ? t('explore.preview.sharedSpot', { count: pins.length }) : first.title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {isList ? (
        <SharedSpotList key={first.id} pins={pins} onOpen={onOpen} />
      ) : (
        <WreckPreview pin={first} onOpen={() => onOpen(first.id)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
    ...effects.floating,
  },
  tall: { height: '60%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.tiny,
    paddingLeft: spacing.regular,
    paddingRight: spacing.tiny,
  },
  title: { flex: 1, paddingVertical: spacing.small },
});
