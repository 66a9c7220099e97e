import { atlanticWrecks } from './wrecks/atlantic';
import { europeanWrecks } from './wrecks/europe';
import { iberianWrecks } from './wrecks/iberia';
import { indoPacificWrecks } from './wrecks/indoPacific';

export const wellKnownWrecks = [
  ...iberianWrecks,
  ...europeanWrecks,
  ...atlanticWrecks,
  ...indoPacificWrecks,
];
