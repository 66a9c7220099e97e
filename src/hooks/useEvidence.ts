import type { Evidence } from '@lagan/domain/cases/items';
import type { MediaSize } from '@lagan/domain/media';
import { useAccount } from '../contexts/AccountContext';
import type { Upload } from '../services/media/uploadQueue';
import { useCaseContents } from './useCases';
import { useDownload } from './useDownload';
import { useUploads } from './useUploads';

export function useEvidence({ caseId, itemId }: { caseId: string; itemId: string }) {
  return useCaseContents(caseId)?.findOf('evidence', itemId);
}

/** Only the phone that added the file has an upload, and only until the server has the file. */
function useEvidenceUpload(item: Evidence): Upload | undefined {
  return useUploads(upload => upload.file.id === item.mediaFileId)[0];
}

/** The item's upload, once it has progress or a failure to show. */
export function useStartedUpload(item: Evidence): Upload | undefined {
  const upload = useEvidenceUpload(item);
  return upload?.status === 'waiting' ? undefined : upload;
}

/** Its `uri` is null while only another phone has the file. */
export function useEvidenceFile(item: Evidence, size: MediaSize) {
  const { evidence } = useAccount();
  const isQueued = useEvidenceUpload(item) !== undefined;
  const isOnServer = item.file !== null;

  // The file moves when its upload arrives, so its place is asked for again then.
  return useDownload(`${item.mediaFileId}/${size}/${isQueued}/${isOnServer}`, onProgress =>
    evidence.uriOf(item, size, onProgress),
  );
}

export type EvidenceFile = ReturnType<typeof useEvidenceFile>;
