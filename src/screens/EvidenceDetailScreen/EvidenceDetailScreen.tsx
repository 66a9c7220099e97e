import type { Evidence } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HeaderBand } from '../../components/HeaderBand';
import { DeletedEvidencePage } from '../../components/media/DeletedEvidencePage';
import { EvidenceStatus } from '../../components/media/EvidenceStatus';
import { UploadStatus } from '../../components/media/UploadStatus';
import { MenuButton } from '../../components/MenuRow';
import { Page, PageBody } from '../../components/Page';
import { Text } from '../../components/Text';
import { usePendingIds } from '../../hooks/useCases';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useEvidence, useStartedUpload } from '../../hooks/useEvidence';
import { useItemMenu } from '../../hooks/useItemMenu';
import type { ScreenProps } from '../../navigation/routes';
import { DocumentCover } from './DocumentCover';
import { EvidenceFacts } from './EvidenceFacts';
import { EvidenceImage } from './EvidenceImage';

function EvidenceDetail({ item }: { item: Evidence }) {
  const { t } = useTranslation();
  const close = useCloseScreen();
  const { edit, remove } = useItemMenu(item, close);
  const isPending = usePendingIds().has(item.id);
  const upload = useStartedUpload(item);

  return (
    <Page>
      <HeaderBand
        title={t('evidence.title')}
        actions={<MenuButton color="onPrimary" title={item.caption} actions={[edit, remove]} />}
      />
      <PageBody>
        {item.mediaKind === 'image' ? <EvidenceImage item={item} /> : <DocumentCover item={item} />}
        <Text role="heading" variant="heading" selectable>
          {item.caption}
        </Text>
        <EvidenceStatus item={item} isPending={isPending} />
        {upload && <UploadStatus upload={upload} />}
        <EvidenceFacts item={item} />
        <Button variant="outlined" {...edit} />
      </PageBody>
    </Page>
  );
}

export function EvidenceDetailScreen({ route }: ScreenProps<'EvidenceDetail'>) {
  const item = useEvidence(route.params);
  return item ? <EvidenceDetail item={item} /> : <DeletedEvidencePage />;
}
