import { limits } from '@lagan/domain/limits';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../contexts/AccountContext';
import { useDevice } from '../../../contexts/DeviceContext';
import { useAction } from '../../../hooks/useAction';
import { useOpenForm } from '../../../hooks/useOpenForm';
import { useStaging, type PickResult } from '../../../hooks/useStaging';
import { formatMoment } from '../../../i18n/dates';
import type { StagedFile } from '../../../services/media/uploadQueue';

const now = () => formatMoment(new Date().toISOString());

/** Saves each file the moment it is picked, so that leaving its form cannot lose a photo. */
export function useAddEvidence(caseId: string, room: number) {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const { evidence } = useAccount();
  const openForm = useOpenForm();
  const { stageAndKeep, problems, setProblems } = useStaging(['image', 'document']);

  // Cameras and photo libraries make up file names, so only a document's name is worth keeping.
  const photoCaption = () => t('evidence.photoCaption', { date: now() });
  const documentCaption = ({ name }: StagedFile) =>
    name.trim().slice(0, limits.shortTextLength) || t('evidence.documentCaption', { date: now() });

  const adding = useAction(
    async (pick: () => Promise<PickResult>, captionOf: (file: StagedFile) => string) => {
      const picked = await pick().catch(() => 'pickerFailed' as const);
      const [id] = await stageAndKeep(picked, file => evidence.add(caseId, file, captionOf(file)));
      if (id && picked.length === 1) {
        openForm.edit({ type: 'evidence', caseId, id });
      }
    },
  );

  return {
    takePhoto: () => adding.run(pickers.takePhoto, photoCaption),
    choosePhotos: () => adding.run(() => pickers.pickPhotos(room), photoCaption),
    chooseDocument: () => adding.run(pickers.pickDocument, documentCaption),
    reportRefusal: () => setProblems(['refused']),
    isAdding: adding.isRunning,
    problems,
    dismissProblems: () => setProblems([]),
  };
}
