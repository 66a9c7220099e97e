import { moving } from '@lagan/domain/cases/intents';
import { boardColumnSchema, type BoardCard, type BoardItem } from '@lagan/domain/cases/items';
import { limits } from '@lagan/domain/limits';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../components/ActionSheet';
import { useCaseActions } from '../../../hooks/useCaseActions';
import { useOpenForm } from '../../../hooks/useOpenForm';
import { useAppNavigation } from '../../../navigation/routes';

const LAST_PLACE = limits.cardsInColumn - 1;

export function useCardActions(card: BoardCard, item: BoardItem, isLast: boolean) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openForm = useOpenForm();
  const { save, askAndDelete } = useCaseActions();
  const { position } = card;

  const moveTo = (index: number, column = card.column) => save(moving(card, column, index));

  function open() {
    const place = { caseId: item.caseId, itemId: item.id };
    switch (item.type) {
      case 'dossier':
        return navigation.push('RecordDetail', { recordId: item.recordId });
      case 'note':
        return openForm.edit(item);
      case 'zone':
        return navigation.navigate('ZoneDetail', place);
      case 'evidence':
        return navigation.navigate('EvidenceDetail', place);
    }
  }

  const upwards: SheetAction[] = [
    { label: t('board.moveToTop'), icon: 'arrow-collapse-up', onPress: () => moveTo(0) },
    { label: t('board.moveUp'), icon: 'arrow-up', onPress: () => moveTo(position - 1) },
  ];
  const down: SheetAction = {
    label: t('board.moveDown'),
    icon: 'arrow-down',
    onPress: () => moveTo(position + 1),
  };
  const across = boardColumnSchema.options
    .filter(column => column !== card.column)
    .map((column): SheetAction => ({
      label: t('board.moveTo', { column: t(`board.columns.${column}`) }),
      icon: 'swap-horizontal',
      onPress: () => moveTo(LAST_PLACE, column),
    }));
  const remove: SheetAction = {
    label: t('board.remove'),
    icon: 'close',
    isDestructive: true,
    onPress: () => askAndDelete(card),
  };

  return {
    open,
    moveTo,
    menu: [...(position > 0 ? upwards : []), ...(isLast ? [] : [down]), ...across, remove],
  };
}
