import type { ItemType } from '@lagan/domain/cases/items';
import type { IconName } from '../Icon';

export const itemIcons: Record<ItemType, IconName> = {
  case: 'folder-search-outline',
  dossier: 'anchor',
  note: 'note-text-outline',
  zone: 'vector-polygon',
  evidence: 'image-outline',
  card: 'cards-outline',
};
