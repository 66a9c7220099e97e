import type { MediaFile } from '@lagan/domain/media';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { FailureNotice } from '../../components/FailureNotice';
import { MediaImage } from '../../components/media/CoverImage';
import { FullscreenImages } from '../../components/media/FullscreenImages';
import { ProgressBar } from '../../components/ProgressBar';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../styles/spacing';
import { useGallery } from './useGallery';

export function Gallery({ images }: { images: MediaFile[] }) {
  const { t } = useTranslation();
  const { viewed, progress, opening, close } = useGallery(images);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {images.map(({ id, caption }, index) => (
          <Touchable
            key={id}
            aria-label={caption || t('media.numbered', { number: index + 1 })}
            onPress={() => opening.run(id)}
          >
            <Thumbnail icon="image-outline">
              <MediaImage id={id} size="thumbnail" />
            </Thumbnail>
          </Touchable>
        ))}
      </ScrollView>
      {opening.isRunning && progress < 1 && (
        <ProgressBar label={t('media.downloading')} fraction={progress} />
      )}
      <FailureNotice error={opening.error} />
      {viewed && <FullscreenImages {...viewed} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.small },
});
