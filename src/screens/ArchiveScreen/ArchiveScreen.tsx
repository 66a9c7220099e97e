import type { RecordType } from '@lagan/domain/archive/commonFields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderBand } from '../../components/HeaderBand';
import { Page } from '../../components/Page';
import { RecordList } from '../../components/records/RecordList';
import { SearchBox } from '../../components/SearchBox';
import { Segments } from '../../components/Segments';
import { useAppNavigation } from '../../navigation/routes';
import { CountryFilter } from './CountryFilter';

const segments = ['wrecks', 'expeditions', 'trade'] as const;

type Segment = (typeof segments)[number];

const typesIn: Record<Segment, RecordType[]> = {
  wrecks: ['wreck'],
  expeditions: ['expedition'],
  trade: ['trade', 'route'],
};

export function ArchiveScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [segment, setSegment] = useState<Segment>('wrecks');
  const [search, setSearch] = useState('');
  const [countryCodes, setCountryCodes] = useState<string[]>([]);

  return (
    <Page>
      <HeaderBand
        isTabRoot
        title={t('archive.title')}
        subtitle={t('archive.subtitle')}
        help="archive"
      >
        <SearchBox label={t('archive.search')} value={search} onChange={setSearch} />
      </HeaderBand>
      <RecordList
        filter={{ types: typesIn[segment], search, countryCodes }}
        emptyAdvice={t('archive.emptyAdvice')}
        onOpen={record => navigation.navigate('RecordDetail', { recordId: record.id })}
        controls={
          <>
            <Segments
              choices={segments}
              chosen={segment}
              labelOf={each => t(`archive.segments.${each}`)}
              onChoose={setSegment}
            />
            <CountryFilter chosenCodes={countryCodes} onChange={setCountryCodes} />
          </>
        }
      />
    </Page>
  );
}
