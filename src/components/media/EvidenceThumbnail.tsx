import type { Evidence } from '@lagan/domain/cases/items';
import { useEvidenceFile } from '../../hooks/useEvidence';
import { Thumbnail } from '../Thumbnail';
import { CoverImage } from './CoverImage';

function ImageThumbnail({ item }: { item: Evidence }) {
  const { uri } = useEvidenceFile(item, 'thumbnail');
  return <Thumbnail icon="image-outline">{uri && <CoverImage uri={uri} />}</Thumbnail>;
}

export function EvidenceThumbnail({ item }: { item: Evidence }) {
  return item.mediaKind === 'image' ? (
    <ImageThumbnail item={item} />
  ) : (
    <Thumbnail icon="file-document-outline" />
  );
}
