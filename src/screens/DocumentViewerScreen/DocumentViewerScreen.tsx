import type { Evidence } from '@lagan/domain/cases/items';
import { HeaderBand } from '../../components/HeaderBand';
import { AwaitedFile } from '../../components/media/AwaitedFile';
import { DeletedEvidencePage } from '../../components/media/DeletedEvidencePage';
import { Page, PageBody } from '../../components/Page';
import { useEvidence, useEvidenceFile } from '../../hooks/useEvidence';
import type { ScreenProps } from '../../navigation/routes';
import { DocumentPages } from './DocumentPages';

function DocumentViewer({ item }: { item: Evidence }) {
  const file = useEvidenceFile(item, 'full');
  return (
    <Page>
      <HeaderBand title={item.caption} />
      {file.uri ? (
        <DocumentPages key={file.uri} uri={file.uri} />
      ) : (
        <PageBody>
          <AwaitedFile file={file} />
        </PageBody>
      )}
    </Page>
  );
}

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>) {
  const item = useEvidence(route.params);
  return item ? <DocumentViewer item={item} /> : <DeletedEvidencePage />;
}
