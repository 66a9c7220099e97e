import { limits } from '@lagan/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { FloatingButton } from '../../../components/FloatingButton';
import { Notice } from '../../../components/Notice';
import { PermissionExplanation } from '../../../components/PermissionExplanation';
import { Sheet } from '../../../components/Sheet';
import type { PermissionState } from '../../../device/Permissions';
import { usePermission } from '../../../hooks/usePermission';
import { NotAddedSheet } from './NotAddedSheet';
import { useAddEvidence } from './useAddEvidence';

const limit = limits.itemsInCase.evidence;

export function AddEvidence({ caseId, count }: { caseId: string; count: number }) {
  const { t } = useTranslation();
  const camera = usePermission('camera');
  const adding = useAddEvidence(caseId, limit - count);
  const [sheet, setSheet] = useState<'sources' | 'explanation' | 'full' | null>(null);
  const closeSheet = () => setSheet(null);

  const onCameraPermission: Record<PermissionState, () => void> = {
    askable: () => setSheet('explanation'),
    granted: adding.takePhoto,
    refused: adding.reportRefusal,
  };

  function offerSources() {
    if (!adding.isAdding) {
      setSheet(count < limit ? 'sources' : 'full');
    }
  }

  async function askForCamera() {
    closeSheet();
    const answer = await camera.request();
    onCameraPermission[answer]();
  }

  const sources: SheetAction[] = [
    {
      label: t('evidence.takePhoto'),
      icon: 'camera-outline',
      onPress: onCameraPermission[camera.state],
    },
    {
      label: t('evidence.choosePhotos'),
      icon: 'image-multiple-outline',
      onPress: adding.choosePhotos,
    },
    {
      label: t('evidence.chooseDocument'),
      icon: 'file-document-outline',
      onPress: adding.chooseDocument,
    },
  ];

  return (
    <>
      <FloatingButton
        icon="plus"
        label={t(adding.isAdding ? 'evidence.adding' : 'evidence.add')}
        onPress={offerSources}
      />
      {sheet === 'sources' && (
        <ActionSheet title={t('evidence.add')} actions={sources} onClose={closeSheet} />
      )}
      {sheet === 'explanation' && (
        <PermissionExplanation name="camera" onContinue={askForCamera} onDecline={closeSheet} />
      )}
      {sheet === 'full' && (
        <Sheet title={t('evidence.add')} onClose={closeSheet}>
          <Notice tone="caution" message={t('evidence.full', { limit })} />
        </Sheet>
      )}
      {adding.problems.length > 0 && (
        <NotAddedSheet
          problems={adding.problems}
          onChooseDocument={adding.chooseDocument}
          onClose={adding.dismissProblems}
        />
      )}
    </>
  );
}
