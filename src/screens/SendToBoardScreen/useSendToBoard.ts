import { sendingToBoard } from '@lagan/domain/cases/intents';
import { boardItemTypeSchema, cardIdOf, type BoardItem } from '@lagan/domain/cases/items';
import { newestFirst } from '@lagan/domain/cases/times';
import { toggled } from '@lagan/domain/lists';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useToast } from '../../contexts/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useCaseContents } from '../../hooks/useCases';
import { useCloseScreen } from '../../hooks/useCloseScreen';

export function useSendToBoard(caseId: string) {
  const { t } = useTranslation();
  const close = useCloseScreen();
  const { caseBook } = useAccount();
  const toast = useToast();
  const contents = useCaseContents(caseId);
  const [chosenIds, setChosenIds] = useState<string[]>([]);

  const items = useMemo(
    () => boardItemTypeSchema.options.flatMap(type => newestFirst(contents?.allOf(type) ?? [])),
    [contents],
  );
  const isOnBoard = (item: BoardItem) => contents?.find(cardIdOf(item.id)) !== undefined;

  const sending = useAction(async () => {
    const unsent = items.filter(item => chosenIds.includes(item.id) && !isOnBoard(item));
    await caseBook.save(...unsent.map(sendingToBoard));
    toast(t('board.sent', { count: unsent.length }));
    close();
  });

  return {
    items,
    chosenIds,
    isOnBoard,
    sending,
    toggle: (id: string) => setChosenIds(ids => toggled(ids, id)),
  };
}
