import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../contexts/DeviceContext';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { IconButton } from '../IconButton';
import { RoundButton } from '../RoundButton';
import { Text } from '../Text';

export interface ViewedImage {
  uri: string;
  caption: string;
  credit?: string;
}

interface Props {
  images: ViewedImage[];
  initialIndex: number;
  onClose: () => void;
}

export function FullscreenImages({ images, initialIndex, onClose }: Props) {
  const { t } = useTranslation();
  const { ImageViewer } = useDevice();
  const insets = useSafeAreaInsets();
  // The viewer cannot be told to turn its page, so each step by button opens a new one.
  const [start, setStart] = useState({ index: initialIndex, steps: 0 });
  const stepTo = (index: number) => setStart({ index, steps: start.steps + 1 });
  const hasSeveral = images.length > 1;

  const renderHeader = () => (
    <View style={[styles.header, { paddingTop: insets.top + spacing.medium }]}>
      <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );

  const renderFooter = (index: number) => (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.medium }]}>
      {hasSeveral && (
        <IconButton
          icon="chevron-left"
          color="onPrimary"
          label={t('media.previous')}
          disabled={index === 0}
          onPress={() => stepTo(index - 1)}
        />
      )}
      <View style={styles.texts}>
        <Text variant="bodySmall" color="onPrimary" align="center">
          {images[index].caption}
        </Text>
        {Boolean(images[index].credit) && (
          <Text variant="caption" color="onPrimary" align="center">
            {images[index].credit}
          </Text>
        )}
        {hasSeveral && (
          <Text variant="caption" color="onPrimary" align="center">
            {t('media.place', { number: index + 1, total: images.length })}
          </Text>
        )}
      </View>
      {hasSeveral && (
        <IconButton
          icon="chevron-right"
          color="onPrimary"
          label={t('media.next')}
          disabled={index === images.length - 1}
          onPress={() => stepTo(index + 1)}
        />
      )}
    </View>
  );

  return (
    <ImageViewer
      key={start.steps}
      uris={images.map(image => image.uri)}
      initialIndex={start.index}
      renderHeader={renderHeader}
      renderFooter={renderFooter}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingHorizontal: spacing.regular, pointerEvents: 'box-none' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.medium,
    backgroundColor: colors.scrimDeep,
  },
  texts: { flex: 1, gap: spacing.tiny },
});
