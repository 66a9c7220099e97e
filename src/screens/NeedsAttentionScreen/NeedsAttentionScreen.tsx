import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { SubmitButton } from '../../components/form/SubmitButton';
import { HeaderBand } from '../../components/HeaderBand';
import { Page, PageFooter } from '../../components/Page';
import { useAccount } from '../../contexts/AccountContext';
import { useAction } from '../../hooks/useAction';
import { useCaseBook } from '../../hooks/useCases';
import { inOrderOfSaving, saveAgain } from '../../services/cases/saveAgain';
import { secondTry } from '../../services/cases/secondTry';
import { RefusedCard } from './RefusedCard';

export function NeedsAttentionScreen() {
  const { t } = useTranslation();
  const { caseBook } = useAccount();
  const { cases, refused } = useCaseBook(state => state);
  const newTitle = t('attention.newTitle');
  const savingAll = useAction(() => saveAgain(caseBook, refused, newTitle));
  const canSaveAll =
    refused.length > 1 && refused.some(each => secondTry(cases, each, newTitle).length > 0);

  return (
    <Page>
      <HeaderBand title={t('attention.title')} subtitle={t('attention.subtitle')} />
      <CardList
        data={inOrderOfSaving(refused)}
        keyExtractor={({ edit }) => edit.id}
        renderItem={({ item }) => <RefusedCard key={item.edit.id} refused={item} />}
        ListEmptyComponent={
          <EmptyState icon="check" {...t('attention.empty', { returnObjects: true })} />
        }
      />
      {canSaveAll && (
        <PageFooter>
          <SubmitButton label={t('attention.saveAll')} action={savingAll} />
        </PageFooter>
      )}
    </Page>
  );
}
