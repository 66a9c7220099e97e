import type { expeditionSchema } from '@lagan/domain/archive/expedition';
import type { z } from 'zod';

type ExpeditionFacts = Omit<z.input<typeof expeditionSchema>, 'type'> & { wreckTitle: string };

export const expeditions: ExpeditionFacts[] = [
  {
    title: 'Endurance22',
    wreckTitle: 'Endurance',
    countryCode: 'AQ',
    yearFrom: 2022,
    summary:
      "The Falklands Maritime Heritage Trust took an icebreaker into the Weddell Sea and found Shackleton's ship upright, three kilometres beneath the ice.",
    team: [
      { name: 'John Shears', role: 'Expedition leader' },
      { name: 'Mensun Bound', role: 'Director of exploration' },
      { name: 'Nico Vincent', role: 'Subsea manager' },
      { name: 'Knowledge Bengu', role: "Ship's master" },
    ],
    objectives: [
      'Find the wreck near the position that Frank Worsley logged in 1915',
      'Film and scan her without touching her',
      'Study the sea ice of the Weddell Sea',
    ],
    technology: ['Icebreaker S.A. Agulhas II', 'Sabertooth underwater vehicles', 'Side-scan sonar'],
    chronology: [
      { date: '2022-02-05', event: 'The expedition sails from Cape Town.' },
      { date: '2022-03-05', event: 'The wreck is found at a depth of 3,008 metres.' },
      { date: '2022-03-09', event: 'The first pictures show her name, still clear on the stern.' },
    ],
    sources: [
      { label: 'Endurance22', url: 'https://endurance22.org' },
      { label: 'Mensun Bound, The Ship Beneath the Ice (2022)' },
    ],
  },
  {
    title: 'The search for Titanic',
    wreckTitle: 'RMS Titanic',
    countryCode: 'XZ',
    yearFrom: 1985,
    summary:
      'French and American oceanographers swept the sea bed first with sonar and then with cameras, until a trail of debris led them to the liner.',
    team: [
      { name: 'Robert Ballard', role: 'Leader for Woods Hole' },
      { name: 'Jean-Louis Michel', role: 'Leader for Ifremer' },
    ],
    objectives: ['Try new towed instruments in deep water', 'Find and photograph the wreck'],
    technology: ['SAR side-scan sonar', 'Argo video sled', 'ANGUS camera sled'],
    chronology: [
      { date: '1985-07', event: 'Le Suroît tows her sonar across the search area.' },
      { date: '1985-08', event: 'Knorr takes over, looking for debris rather than the hull.' },
      { date: '1985-09-01', event: 'A boiler appears on the monitors soon after midnight.' },
    ],
    sources: [
      { label: 'Woods Hole Oceanographic Institution', url: 'https://www.whoi.edu' },
      { label: 'Robert Ballard, The Discovery of the Titanic (1987)' },
    ],
  },
  {
    title: 'Raising Vasa',
    wreckTitle: 'Vasa',
    countryCode: 'SE',
    yearFrom: 1956,
    yearTo: 1961,
    summary:
      'Navy divers tunnelled under the warship in the dark, so that cables could lift her from Stockholm harbour after 333 years.',
    team: [
      { name: 'Anders Franzén', role: 'Researcher who located the ship' },
      { name: 'Per Edvin Fälting', role: 'Chief diver' },
    ],
    objectives: ['Lift the hull in one piece', 'Preserve the ship for a museum'],
    technology: ['Core sampler', 'Water jets', 'Lifting pontoons Oden and Frigg'],
    chronology: [
      { date: '1956-08', event: "Franzén's sampler brings up a plug of black oak." },
      { date: '1957', event: 'Divers start on six tunnels beneath the hull.' },
      { date: '1959-08', event: 'The first lift frees her from the mud.' },
      { date: '1961-04-24', event: 'Vasa breaks the surface.' },
    ],
    sources: [
      { label: 'The Vasa Museum', url: 'https://www.vasamuseet.se' },
      { label: 'Fred Hocker, Vasa: A Swedish Warship (2011)' },
    ],
  },
  {
    title: 'The Mercedes surveys',
    wreckTitle: 'Nuestra Señora de las Mercedes',
    countryCode: 'ES',
    yearFrom: 2015,
    yearTo: 2017,
    summary:
      "After winning back the frigate's coins in court, Spain sent its national museum of underwater archaeology to study the site, more than 1,100 metres down.",
    team: [{ name: 'Iván Negueruela', role: 'Scientific director' }],
    objectives: ['Map the remains and record their condition', 'Raise chosen objects for study'],
    technology: ['Remotely operated vehicle Liropus 2000', 'Research ship Ángeles Alvariño'],
    chronology: [
      { date: '2015-08', event: 'The first season locates and films the site.' },
      { date: '2016', event: 'A second season extends the map.' },
      { date: '2017-08', event: 'Two bronze culverins are raised.' },
    ],
    sources: [{ label: 'Museo Nacional de Arqueología Subacuática (ARQUA), Cartagena' }],
  },
];
