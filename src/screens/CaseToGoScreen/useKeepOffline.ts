import type { CaseContents } from '@lagan/domain/cases/CaseContents';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../contexts/AccountContext';
import { useAction } from '../../hooks/useAction';
import { isWhole } from '../../services/offline/offlineCases';

export function useKeepOffline(caseId: string, contents: CaseContents) {
  const { offline, media, uploads } = useAccount();
  const kept = useStore(offline.kept.state, () => offline.kept.find(caseId));
  const download = useStore(offline.downloads, downloads => downloads[caseId]);
  const waitingHere = useStore(uploads.state).uploads.map(upload => upload.file.id);
  const [sizeBytes, setSizeBytes] = useState(0);

  useEffect(() => {
    media.bytesOf(kept?.mediaIds ?? []).then(setSizeBytes, () => setSizeBytes(0));
  }, [media, kept, download]);

  const toggling = useAction(async () => {
    await (kept ? offline.kept.release(caseId) : offline.kept.keep(caseId));
    offline.catchUp();
  });

  // A sync tells of new items, but not of media that a curator adds to a record already here.
  const checking = useAction(async () => {
    await offline.kept.update(caseId, { downloadedItemIds: [] });
    offline.catchUp();
  });

  return {
    isKept: kept !== undefined,
    download: kept && !isWhole(kept, contents) ? (download ?? { progress: 0 }) : null,
    filesElsewhere: contents
      .allOf('evidence')
      .filter(({ file, mediaFileId }) => !file && !waitingHere.includes(mediaFileId)).length,
    sizeBytes,
    toggling,
    checking,
    retry: offline.catchUp,
  };
}
