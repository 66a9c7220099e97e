import type { routeSchema } from '@lagan/domain/archive/route';
import type { z } from 'zod';

export type RouteFacts = Omit<z.input<typeof routeSchema>, 'type'>;

export const manilaToAcapulco: RouteFacts = {
  title: 'Manila to Acapulco',
  countryCode: 'PH',
  yearFrom: 1565,
  yearTo: 1815,
  period: 'The age of the Manila galleons',
  summary:
    'Galleons threaded the islands, climbed north to the westerlies off Japan, and ran down the coast of California. The line shows a typical passage, not a logged one.',
  points: [
    { lat: 14.55, lon: 120.9 },
    { lat: 14.3, lon: 120.58 },
    { lat: 13.95, lon: 120.45 },
    { lat: 13.6, lon: 120.85 },
    { lat: 13.3, lon: 121.6 },
    { lat: 12.85, lon: 122.4 },
    { lat: 12.8, lon: 123.05 },
    { lat: 12.62, lon: 123.4 },
    { lat: 12.75, lon: 123.7 },
    { lat: 12.47, lon: 124.05 },
    { lat: 12.7, lon: 124.3 },
    { lat: 13.5, lon: 126 },
    { lat: 20, lon: 135 },
    { lat: 31, lon: 146 },
    { lat: 37, lon: 165 },
    { lat: 39, lon: -175 },
    { lat: 39, lon: -150 },
    { lat: 36, lon: -127 },
    { lat: 29, lon: -117 },
    { lat: 25, lon: -114 },
    { lat: 22, lon: -110.5 },
    { lat: 18.3, lon: -104.5 },
    { lat: 16.6, lon: -100.6 },
    { lat: 16.78, lon: -99.9 },
  ],
};

export const havanaToCadiz: RouteFacts = {
  title: 'Havana to Cádiz',
  countryCode: 'ES',
  yearFrom: 1566,
  yearTo: 1776,
  period: 'The age of the Spanish treasure fleets',
  summary:
    'The homeward fleets rode the Gulf Stream past Florida and crossed by way of the Azores, bound for Seville and later Cádiz. The line shows a typical passage, not a logged one.',
  points: [
    { lat: 23.2, lon: -82.36 },
    { lat: 24.2, lon: -80.8 },
    { lat: 25.5, lon: -79.75 },
    { lat: 29, lon: -79.5 },
    { lat: 32.5, lon: -75 },
    { lat: 35, lon: -64 },
    { lat: 37.5, lon: -46 },
    { lat: 38, lon: -31 },
    { lat: 37.3, lon: -25.5 },
    { lat: 36.7, lon: -9.2 },
    { lat: 36.55, lon: -6.38 },
  ],
};

export const cochinToLisbon: RouteFacts = {
  title: 'Cochin to Lisbon',
  countryCode: 'PT',
  yearFrom: 1501,
  yearTo: 1663,
  period: 'The Portuguese India Run',
  summary:
    'Carracks left India on the winter monsoon, rounded the Cape of Good Hope, and swung far out into the Atlantic to find a wind for home. The line shows a typical passage, not a logged one.',
  points: [
    { lat: 9.96, lon: 76.15 },
    { lat: 6, lon: 75.5 },
    { lat: -3, lon: 76 },
    { lat: -18, lon: 65 },
    { lat: -28, lon: 48 },
    { lat: -34.5, lon: 28 },
    { lat: -36, lon: 20 },
    { lat: -33, lon: 14 },
    { lat: -16, lon: -5.3 },
    { lat: 0, lon: -22 },
    { lat: 14, lon: -33 },
    { lat: 29, lon: -39 },
    { lat: 38, lon: -31 },
    { lat: 38.5, lon: -24 },
    { lat: 38.55, lon: -9.6 },
    { lat: 38.65, lon: -9.33 },
  ],
};
