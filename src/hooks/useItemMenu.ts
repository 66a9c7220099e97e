import type { ItemOf } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../components/ActionSheet';
import type { ItemPlace } from '../services/cases/drafts';
import { useCaseActions } from './useCaseActions';
import { useOpenForm } from './useOpenForm';

export function useItemMenu(item: ItemOf<ItemPlace['type']>, onDeleted?: () => void) {
  const { t } = useTranslation();
  const openForm = useOpenForm();
  const { askAndDelete } = useCaseActions();

  return {
    edit: { label: t('common.edit'), icon: 'pencil-outline', onPress: () => openForm.edit(item) },
    remove: {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: async () => (await askAndDelete(item)) && onDeleted?.(),
    },
  } satisfies Record<string, SheetAction>;
}
