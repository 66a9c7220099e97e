import type { Evidence } from '@lagan/domain/cases/items';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { AwaitedFile } from '../../components/media/AwaitedFile';
import { CoverImage } from '../../components/media/CoverImage';
import { FullscreenImages, type ViewedImage } from '../../components/media/FullscreenImages';
import { Touchable } from '../../components/Touchable';
import { useEvidenceFile } from '../../hooks/useEvidence';
import { colors } from '../../styles/colors';
import { radius, sizes, spacing } from '../../styles/spacing';

export function EvidenceImage({ item }: { item: Evidence }) {
  const { t } = useTranslation();
  const file = useEvidenceFile(item, 'screen');
  const { uri } = file;
  // Held as it was opened, so that an upload which arrives meanwhile does not close the viewer.
  const [viewed, setViewed] = useState<ViewedImage | null>(null);

  return (
    <>
      {uri ? (
        <Touchable
          aria-label={t('evidence.viewFullscreen')}
          onPress={() => setViewed({ uri, caption: item.caption })}
          style={styles.frame}
        >
          <CoverImage uri={uri} />
          <IconBadge name="arrow-expand" />
        </Touchable>
      ) : (
        <AwaitedFile file={file} />
      )}
      {viewed && (
        <FullscreenImages images={[viewed]} initialIndex={0} onClose={() => setViewed(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: sizes.headerImage,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.small,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
});
