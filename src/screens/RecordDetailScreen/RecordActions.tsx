import type { ArchiveRecord } from '@lagan/domain/archive/record';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useAppNavigation } from '../../navigation/routes';
import { AddToDossierButton } from './AddToDossierButton';

function hasPlace(record: ArchiveRecord): boolean {
  switch (record.type) {
    case 'wreck':
      return record.lat !== null;
    case 'expedition':
      return record.linked.some(wreck => wreck.position !== null && wreck.status === 'published');
    case 'trade':
      return record.ports.length > 0;
    case 'route':
      return true;
  }
}

export function RecordActions({ record }: { record: ArchiveRecord }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, title, modelFileId, status } = record;

  function showOnMap() {
    navigation.navigate('ExploreTab', {
      screen: 'Explore',
      params: { shownRecordId: id },
      pop: true,
    });
  }

  return (
    <ButtonRow>
      <AddToDossierButton recordId={id} />
      {modelFileId !== null && (
        <Button
          variant="outlined"
          icon="cube-outline"
          label={t('records.view3d')}
          onPress={() => navigation.navigate('ModelViewer', { title, modelFileId })}
        />
      )}
      {status === 'published' && hasPlace(record) && (
        <Button
          variant="outlined"
          icon="map-marker-outline"
          label={t('records.showOnMap')}
          onPress={showOnMap}
        />
      )}
    </ButtonRow>
  );
}
