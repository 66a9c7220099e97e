// Usage: node scripts/writeLicences.mjs android|ios FOLDER
// Gradle and Xcode run this in the project's root, to write the list that react-native-legal shows.
// That library's own command also rewrites the project files, so it cannot run inside a build.

import { readFileSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';
import {
  scanDependencies,
  writeAboutLibrariesNPMOutput,
  writeLicensePlistNPMOutput,
} from '@callstack/licenses/node';

const openFontLicence = { type: 'OFL-1.1', file: 'assets/Inter-OFL.txt' };
// The works under this licence come without its text, so they share model-viewer's copy.
const apacheLicence = { type: 'Apache-2.0', file: 'node_modules/@google/model-viewer/LICENSE' };

const worksThatAreNotPackages = [
  { name: 'Inter', author: 'The Inter Project Authors', ...openFontLicence },
  { name: 'Material Design Icons', author: 'Pictogrammers', ...apacheLicence },
  { name: 'Draco', author: 'The Draco Authors', ...apacheLicence },
  { name: 'Basis Universal', author: 'Binomial LLC', ...apacheLicence },
];

const licences = scanDependencies(path.resolve('package.json'), () => ({
  includeTransitiveDependencies: true,
  includeDevDependencies: false,
  includeOptionalDependencies: false,
}));
for (const work of worksThatAreNotPackages) {
  licences[work.name] = { ...work, version: 'bundled', content: readFileSync(work.file, 'utf8') };
}

const writers = { android: writeAboutLibrariesNPMOutput, ios: writeLicensePlistNPMOutput };
const [platform, folder] = process.argv.slice(2);
writers[platform](licences, folder);
