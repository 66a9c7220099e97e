import { updating } from '@lagan/domain/cases/intents';
import type { Case } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../components/ActionSheet';
import { useCaseActions } from './useCaseActions';
import { useItemMenu } from './useItemMenu';

export function useCaseMenu(item: Case, onDeleted?: () => void) {
  const { t } = useTranslation();
  const { save } = useCaseActions();
  const isActive = item.status === 'active';

  const changeStatus: SheetAction = {
    label: t(isActive ? 'research.archive' : 'research.restore'),
    icon: isActive ? 'archive-arrow-down-outline' : 'archive-arrow-up-outline',
    onPress: () => save(updating(item, { type: 'case', status: isActive ? 'archived' : 'active' })),
  };
  return { ...useItemMenu(item, onDeleted), changeStatus };
}
