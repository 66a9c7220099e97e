import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Backend } from '../Backend';
import { Refusal } from '../http/Refusal';
import type { WorkingImport } from './stages';

interface StepSettings {
  databaseUrl: string;
  mediaFolder: string;
}

export type StepRequest = StepSettings & { job: WorkingImport };
export type StepReport = { progress: number } | { refusal: string } | { fault: unknown };

/** A process of its own gives its memory back, and cannot take the API down if it runs out. */
export function takeStepsInChildProcess(settings: StepSettings): Backend['takeImportStep'] {
  return async (job, onProgress) => {
    const child = fork(join(__dirname, 'stepProcess.ts'), {
      execArgv: ['--import', 'tsx'],
      serialization: 'advanced',
    });

    let failure: unknown;
    child.on('message', (report: StepReport) => {
      if ('progress' in report) {
        onProgress(report.progress);
      } else {
        failure = 'refusal' in report ? new Refusal('invalid', report.refusal) : report.fault;
      }
    });
    child.send({ ...settings, job } satisfies StepRequest);

    const [exitCode, signal] = await once(child, 'close');
    if (exitCode !== 0) {
      throw failure ?? new Error(`An import's process ended with ${signal ?? exitCode}.`);
    }
  };
}
