import type { MediaKind } from '@lagan/domain/media';
import { useState } from 'react';
import { useAccount } from '../contexts/AccountContext';
import type { PickedFile } from '../device/Pickers';
import type { StagedFile } from '../services/media/uploadQueue';

export type PickProblem = 'accessRefused' | { fileName: string; error: unknown };

/** Takes in what a picker gave. A file that is turned down does not cost the user the others. */
export function useStaging(wanted: MediaKind[]) {
  const { uploads } = useAccount();
  const [problems, setProblems] = useState<PickProblem[]>([]);

  async function stage(picked: PickedFile[] | 'refused'): Promise<StagedFile[]> {
    if (picked === 'refused') {
      setProblems(['accessRefused']);
      return [];
    }
    const staged: StagedFile[] = [];
    const failures: PickProblem[] = [];
    for (const file of picked) {
      try {
        staged.push(await uploads.stage(file, wanted));
      } catch (error) {
        failures.push({ fileName: file.name, error });
      }
    }
    setProblems(failures);
    return staged;
  }

  return { stage, problems };
}
