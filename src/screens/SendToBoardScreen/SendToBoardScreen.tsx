import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { SubmitButton } from '../../components/form/SubmitButton';
import { HeaderBand } from '../../components/HeaderBand';
import { Page, PageFooter } from '../../components/Page';
import type { ScreenProps } from '../../navigation/routes';
import { SelectableCard } from './SelectableCard';
import { useSendToBoard } from './useSendToBoard';

export function SendToBoardScreen({ route }: ScreenProps<'SendToBoard'>) {
  const { t } = useTranslation();
  const { items, chosenIds, toggle, isOnBoard, sending } = useSendToBoard(route.params.caseId);

  return (
    <Page>
      <HeaderBand title={t('board.send')} subtitle={t('board.sendSubtitle')} />
      <CardList
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <SelectableCard
            item={item}
            isChosen={chosenIds.includes(item.id)}
            isOnBoard={isOnBoard(item)}
            onPress={() => toggle(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="cards-outline" {...t('board.nothingToSend', { returnObjects: true })} />
        }
      />
      <PageFooter>
        <SubmitButton
          label={t('board.sendChosen', { count: chosenIds.length })}
          disabled={chosenIds.length === 0}
          action={sending}
        />
      </PageFooter>
    </Page>
  );
}
