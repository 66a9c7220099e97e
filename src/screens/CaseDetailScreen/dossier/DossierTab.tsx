import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SyncedList } from '../../../components/cases/SyncedList';
import { EmptyState } from '../../../components/EmptyState';
import { Text } from '../../../components/Text';
import { useCaseItems } from '../../../hooks/useCases';
import { useAppNavigation } from '../../../navigation/routes';
import { DossierCard } from './DossierCard';

export function DossierTab({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const description = useCaseItems(caseId, 'case').at(0)?.description;
  const items = useCaseItems(caseId, 'dossier');

  return (
    <SyncedList
      caseId={caseId}
      items={items}
      header={
        Boolean(description) && (
          <Text color="textSecondary" selectable>
            {description}
          </Text>
        )
      }
      renderCard={(item, isPending) => <DossierCard item={item} isPending={isPending} />}
      empty={
        <EmptyState icon="bookshelf" {...t('dossier.empty', { returnObjects: true })}>
          <Button label={t('dossier.browse')} onPress={() => navigation.navigate('ArchiveTab')} />
        </EmptyState>
      }
    />
  );
}
