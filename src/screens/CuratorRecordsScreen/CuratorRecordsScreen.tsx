import { recordTypeSchema } from '@lagan/domain/archive/commonFields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { FloatingButton } from '../../components/FloatingButton';
import { HeaderBand } from '../../components/HeaderBand';
import { Page } from '../../components/Page';
import { recordIcons } from '../../components/records/recordIcons';
import { RecordList } from '../../components/records/RecordList';
import { SearchBox } from '../../components/SearchBox';
import { Segments } from '../../components/Segments';
import { useAppNavigation } from '../../navigation/routes';

const statuses = ['any', 'draft', 'published'] as const;

export function CuratorRecordsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<(typeof statuses)[number]>('any');
  const [isChoosingType, setIsChoosingType] = useState(false);

  return (
    <Page>
      <HeaderBand title={t('editor.title')} subtitle={t('editor.subtitle')} help="editor">
        <SearchBox label={t('editor.search')} value={search} onChange={setSearch} />
      </HeaderBand>
      <RecordList
        filter={{ status, search }}
        emptyAdvice={t('editor.emptyAdvice')}
        onOpen={record => navigation.navigate('RecordEditor', { recordId: record.id })}
        controls={
          <>
            <Segments
              choices={statuses}
              chosen={status}
              labelOf={each => t(`editor.statuses.${each}`)}
              onChoose={setStatus}
            />
            <Button
              variant="outlined"
              icon="table-arrow-up"
              label={t('imports.title')}
              onPress={() => navigation.navigate('Imports')}
            />
          </>
        }
      />
      <FloatingButton
        icon="plus"
        label={t('editor.newRecord')}
        onPress={() => setIsChoosingType(true)}
      />
      {isChoosingType && (
        <ActionSheet
          title={t('editor.newRecord')}
          onClose={() => setIsChoosingType(false)}
          actions={recordTypeSchema.options.map(type => ({
            label: t(`editor.newTitles.${type}`),
            icon: recordIcons[type],
            onPress: () => navigation.navigate('RecordEditor', { type }),
          }))}
        />
      )}
    </Page>
  );
}
