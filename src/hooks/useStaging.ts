import type { MediaKind } from '@lagan/domain/media';
import { useState } from 'react';
import { useAccount } from '../contexts/AccountContext';
import type { PickedFile } from '../device/Pickers';
import type { StagedFile } from '../services/media/uploadQueue';

type PickerProblem = 'refused' | 'noCamera' | 'pickerFailed';

export type PickResult = PickedFile[] | PickerProblem;
export type PickProblem = PickerProblem | { fileName: string; error: unknown };

/** Takes in what a picker gave. A file that is turned down does not cost the user the others. */
export function useStaging(wanted: MediaKind[]) {
  const { uploads } = useAccount();
  const [problems, setProblems] = useState<PickProblem[]>([]);

  /** Hands each file to `keep` as soon as it is staged, and gives what `keep` made of them. */
  async function stageAndKeep<Kept>(
    picked: PickResult,
    keep: (file: StagedFile) => Promise<Kept>,
  ): Promise<Kept[]> {
    if (!Array.isArray(picked)) {
      setProblems([picked]);
      return [];
    }
    const kept: Kept[] = [];
    const failures: PickProblem[] = [];
    for (const file of picked) {
      try {
        const staged = await uploads.stage(file, wanted);
        kept.push(await keep(staged));
      } catch (error) {
        failures.push({ fileName: file.name, error });
      }
    }
    setProblems(failures);
    return kept;
  }

  return {
    stage: (picked: PickResult) => stageAndKeep(picked, async file => file),
    stageAndKeep,
    problems,
    setProblems,
  };
}
