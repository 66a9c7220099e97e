import { env } from 'node:process';
import fc from 'fast-check';
import { startArchive } from '../../../support/records';
import { syncInTurn } from '../testPhone';
import { expectAllIsWell } from './checks';
import { RECORD_COUNT } from './edits';
import { anyStep, takeStep } from './steps';
import { createWorld } from './world';

/** How many random histories to try. Each comes from its own seed, derived from the first. */
const SEEDS = Number(env.SYNC_SEEDS ?? 50);
const FIRST_SEED = 1804;
const TIMEOUT_MS = 60_000 + SEEDS * 1_000;

const anyHistory = fc.array(anyStep, { maxLength: 80, size: 'max' });

test(
  'three phones on a bad network end equal to the server, with no work lost and every board whole',
  async () => {
    const archive = await startArchive();
    await Promise.all(Array.from({ length: RECORD_COUNT }, () => archive.publish()));

    const property = fc.asyncProperty(anyHistory, async steps => {
      const world = await createWorld(archive.api);
      for (const step of steps) {
        await takeStep(world, step);
      }

      await syncInTurn(...world.phones, ...world.phones);
      await expectAllIsWell(world);

      await Promise.all(world.phones.map(phone => phone.restart()));
      await expectAllIsWell(world);
    });

    await fc.assert(property, { seed: FIRST_SEED, numRuns: SEEDS });
  },
  TIMEOUT_MS,
);
