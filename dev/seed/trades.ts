import type { tradeSchema } from '@lagan/domain/archive/trade';
import type { z } from 'zod';
import { cochinToLisbon, havanaToCadiz, manilaToAcapulco, type RouteFacts } from './routes';

type TradeFacts = Omit<z.input<typeof tradeSchema>, 'type'> & { route: RouteFacts };

export const trades: TradeFacts[] = [
  {
    title: 'Silk for silver',
    route: manilaToAcapulco,
    countryCode: 'PH',
    yearFrom: 1565,
    yearTo: 1815,
    summary: 'For 250 years, a galleon or two a year joined Asia to the Americas.',
    narrative:
      'Sailing west across the Pacific was the easy part. The way back was charted in 1565, when Andrés de Urdaneta steered north from the Philippines until he met winds that blew towards America.\n\nJunks brought silk and porcelain to Manila, where merchants packed them into some of the largest ships of the day. The crossing often took half a year, and scurvy killed many on board. At Acapulco the cargo was sold at a fair, and the galleon went back with silver.',
    cargoes: ['Silk', 'Porcelain', 'Spices', 'Beeswax', 'Silver'],
    ports: [
      { name: 'Manila', lat: 14.59, lon: 120.97 },
      { name: 'Acapulco', lat: 16.85, lon: -99.9 },
    ],
    context:
      "China collected its taxes in silver, and Spain held the richest mines. The sailings ended during Mexico's war of independence.",
    curiosities: [
      'Most of the galleons were built in the Philippines, of local hardwood.',
      'Beeswax from a lost galleon has turned up on Oregon beaches for centuries.',
    ],
  },
  {
    title: 'The treasure fleets',
    route: havanaToCadiz,
    countryCode: 'ES',
    yearFrom: 1566,
    yearTo: 1776,
    summary: 'Guarded convoys carried American silver to Spain.',
    narrative:
      'Spain sent two fleets across the Atlantic with wine, oil, cloth and tools. One made for Veracruz. The other called at Cartagena and the isthmus of Panama, where mules brought the silver of Peru over from the Pacific.\n\nBoth came home by way of Havana. A late start meant sailing in the hurricane season, and storms wrecked fleets off Florida in 1622, 1715 and 1733.',
    cargoes: ['Silver', 'Gold', 'Cochineal', 'Indigo', 'Tobacco'],
    ports: [
      { name: 'Veracruz', lat: 19.2, lon: -96.13 },
      { name: 'Portobelo', lat: 9.55, lon: -79.66 },
      { name: 'Cartagena de Indias', lat: 10.42, lon: -75.55 },
      { name: 'Havana', lat: 23.14, lon: -82.35 },
      { name: 'Cádiz', lat: 36.53, lon: -6.29 },
      { name: 'Seville', lat: 37.38, lon: -6 },
    ],
    context:
      'The House of Trade registered ships, cargoes and passengers. It sat in Seville until 1717, and then in Cádiz.',
    curiosities: [
      'The Dutch admiral Piet Hein captured a fleet off Cuba in 1628.',
      "The fleets' papers are kept in the Archive of the Indies in Seville.",
    ],
  },
  {
    title: 'The pepper carracks',
    route: cochinToLisbon,
    countryCode: 'PT',
    yearFrom: 1501,
    yearTo: 1663,
    summary: "Portugal's yearly fleets brought the spices of India around Africa.",
    narrative:
      'After Vasco da Gama reached India in 1498, a fleet left Lisbon nearly every spring. The monsoon set the timetable, and a ship that missed it waited months for the next.\n\nThe carracks loaded pepper on the Malabar coast and often started home overladen. Nossa Senhora dos Mártires came all the way from Cochin in 1606, only to sink at the mouth of the Tagus.',
    cargoes: ['Pepper', 'Cinnamon', 'Ginger', 'Cotton cloth', 'Porcelain'],
    ports: [
      { name: 'Goa', lat: 15.5, lon: 73.83 },
      { name: 'Cochin', lat: 9.97, lon: 76.24 },
      { name: 'Lisbon', lat: 38.71, lon: -9.14 },
    ],
    context:
      'Spices had long reached Europe through Egypt and Venice. Dutch and English companies followed Portugal around the Cape, and the Dutch took Cochin in 1663.',
    curiosities: ['Archaeologists found peppercorns among the timbers of the Mártires.'],
  },
];
