import { workingStages } from '@lagan/domain/imports';
import pLimit from 'p-limit';
import type { Backend } from '../Backend';
import type { Background } from '../http/background';
import { Refusal } from '../http/Refusal';
import { secondsAfter } from '../secondsAfter';
import { changeStage, restingStages, type WorkingImport } from './stages';

const touchEveryMs = 1000;
const interruptedAfterSeconds = 45;

const INTERRUPTED = 'The server could not finish this step, and nothing was changed. Try again.';

type QueueStep = (job: WorkingImport) => void;

/** Takes this server's steps one at a time, since a large file needs much memory. */
export function createStepQueue(backend: Backend, background: Background): QueueStep {
  const { imports, clock } = backend;
  const inTurn = pLimit(1);

  async function seeThrough(job: WorkingImport) {
    let progress = 0;
    async function touch() {
      await imports.update(job, { progress, touchedAt: clock.now() });
    }

    const touching = setInterval(() => background.run(touch), touchEveryMs);
    try {
      await inTurn(() => backend.takeImportStep(job, fraction => (progress = fraction)));
    } catch (error) {
      const failure = error instanceof Refusal ? error.message : INTERRUPTED;
      await changeStage(imports, job, { stage: restingStages[job.stage], failure });
      if (!(error instanceof Refusal)) {
        throw error;
      }
    } finally {
      clearInterval(touching);
    }
  }

  return job => background.run(() => seeThrough(job));
}

/** A step that nobody touches any more has lost its server. */
export async function failInterruptedSteps({ imports, clock }: Backend): Promise<void> {
  const since = secondsAfter(clock.now(), -interruptedAfterSeconds);
  for (const stage of workingStages) {
    for (const job of await imports.listUntouched(stage, since)) {
      await changeStage(imports, job, { stage: restingStages[stage], failure: INTERRUPTED });
    }
  }
}
