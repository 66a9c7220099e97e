import type { BoardItem } from '@lagan/domain/cases/items';
import { excerptOf } from '@lagan/domain/text';
import { useRecordTitle } from './useRecordTitle';

export function useItemTitle(item: BoardItem): string {
  const recordTitle = useRecordTitle(item.type === 'dossier' ? item.recordId : undefined);
  switch (item.type) {
    case 'dossier':
      return recordTitle;
    case 'note':
      return excerptOf(item.body);
    case 'zone':
      return item.name;
    case 'evidence':
      return excerptOf(item.caption);
  }
}
