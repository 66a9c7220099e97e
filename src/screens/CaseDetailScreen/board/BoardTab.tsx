import { cardsIn } from '@lagan/domain/cases/board';
import { boardColumnSchema, type BoardColumn } from '@lagan/domain/cases/items';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { CaseNotices } from '../../../components/cases/CaseNotices';
import { FloatingButton } from '../../../components/FloatingButton';
import { Pager } from '../../../components/Pager';
import { Segments } from '../../../components/Segments';
import { useCaseContents } from '../../../hooks/useCases';
import { useAppNavigation } from '../../../navigation/routes';
import { spacing } from '../../../styles/spacing';
import { Column } from './Column';

const columns = boardColumnSchema.options;

export function BoardTab({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const contents = useCaseContents(caseId);
  const [shown, setShown] = useState<BoardColumn>('to_review');
  const cardsOf = (column: BoardColumn) => (contents ? cardsIn(contents, column) : []);

  function startSending() {
    setShown('to_review');
    navigation.navigate('SendToBoard', { caseId });
  }

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.top}
        contentContainerStyle={styles.topContent}
      >
        <CaseNotices caseId={caseId} />
        <Segments
          choices={columns}
          chosen={shown}
          labelOf={column =>
            t('board.columnWithCount', {
              column: t(`board.columns.${column}`),
              total: cardsOf(column).length,
            })
          }
          onChoose={setShown}
        />
      </ScrollView>
      <Pager index={columns.indexOf(shown)} onSwipe={index => setShown(columns[index])}>
        {columns.map(column => (
          <Column key={column} column={column} cards={cardsOf(column)} />
        ))}
      </Pager>
      <FloatingButton icon="plus" label={t('board.send')} onPress={startSending} />
    </>
  );
}

const styles = StyleSheet.create({
  // Several notices at once must not squeeze the cards off a small screen.
  top: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
  topContent: {
    gap: spacing.medium,
    paddingHorizontal: spacing.regular,
    paddingTop: spacing.regular,
  },
});
