import { createRequire } from 'node:module';
import type { takeStep } from '@lagan/server/imports/takeStep';

/** Loads the file readers on first use, since they are slow to load and few tests need them. */
export const takeStepInProcess: typeof takeStep = (stores, job, onProgress) =>
  createRequire(__filename)('@lagan/server/imports/takeStep').takeStep(stores, job, onProgress);
