import { useTranslation } from 'react-i18next';
import { itemIcons } from '../../components/cases/itemIcons';
import { EmptyState } from '../../components/EmptyState';
import { HeaderBand } from '../../components/HeaderBand';
import { Page } from '../../components/Page';
import { useCaseContents } from '../../hooks/useCases';
import type { ScreenProps } from '../../navigation/routes';
import { WreckList } from './WreckList';
import { ZoneHeader } from './ZoneHeader';

export function ZoneDetailScreen({ route }: ScreenProps<'ZoneDetail'>) {
  const { t } = useTranslation();
  const { caseId, itemId } = route.params;
  const zone = useCaseContents(caseId)?.findOf('zone', itemId);

  if (!zone) {
    return (
      <Page>
        <HeaderBand title={t('research.items.zone')} />
        <EmptyState icon={itemIcons.zone} {...t('zones.gone', { returnObjects: true })} />
      </Page>
    );
  }
  return (
    <Page>
      <ZoneHeader zone={zone} />
      <WreckList zone={zone} />
    </Page>
  );
}
