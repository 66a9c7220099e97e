import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { SubmitButton } from '../../components/form/SubmitButton';
import { HeaderBand } from '../../components/HeaderBand';
import { Page, PageFooter } from '../../components/Page';
import { useAccount } from '../../contexts/AccountContext';
import { useAction } from '../../hooks/useAction';
import { useCaseBook } from '../../hooks/useCases';
import { inOrderOfSaving, saveAgain, secondTry } from '../../services/cases/saveAgain';
import { RefusedCard } from './RefusedCard';

export function NeedsAttentionScreen() {
  const { t } = useTranslation();
  const { caseBook } = useAccount();
  const { cases, refused } = useCaseBook(state => state);
  const savingAll = useAction(() => saveAgain(caseBook, refused));
  const canSaveAll = refused.length > 1 && refused.some(({ edit }) => secondTry(cases, edit));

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
