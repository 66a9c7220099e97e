import type { NewItem } from '@lagan/domain/cases/items';

type Facts<Type> = Omit<Extract<NewItem, { type: Type }>, 'id' | 'mediaFileId'>;

export const workedCase: Facts<'case'> = {
  type: 'case',
  title: 'The Mercedes and the Algarve coast',
  description: 'Where did the frigate sink, and what else lies between there and Cape St Vincent?',
  status: 'active',
};

/** The linked note is about the first. */
export const dossierTitles = [
  'Nuestra Señora de las Mercedes',
  'Océan',
  'The Mercedes surveys',
  'The treasure fleets',
];

export const linkedNote =
  'She blew up early in the fight on 5 October 1804, so expect a wide debris field, not a hull.';

export const looseNote =
  'The Archive gives only the area of the battle. Compare the British logs for a closer position.';

export const searchZone: Facts<'zone'> = {
  type: 'zone',
  name: 'Algarve approaches',
  kind: 'search',
  polygon: [
    { lat: 37.12, lon: -9.1 },
    { lat: 37.08, lon: -8.3 },
    { lat: 36.85, lon: -7.5 },
    { lat: 36.15, lon: -7.6 },
    { lat: 36.25, lon: -8.9 },
  ],
};

export const illustration: Facts<'evidence'> = {
  type: 'evidence',
  mediaKind: 'image',
  caption: 'Illustration: the frigate at dawn',
  date: '1804-10-05',
  position: { lat: 36.4, lon: -8 },
};

export const readingList: Facts<'evidence'> = {
  type: 'evidence',
  mediaKind: 'document',
  caption: 'Sources to request',
  date: null,
  position: null,
};

export const readingListText = [
  'Sources to request',
  '',
  '1. The logs of the four British frigates for 5 October 1804.',
  '2. The register of the cargo loaded in Peru.',
  '3. The reports of the Spanish surveys of the site.',
].join('\n');
