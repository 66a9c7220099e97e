import { z } from 'zod';

/** `GET map/pages`: every page that holds a pin. Page n has the ids from n × idsPerPinPage. */
export const pinPageListSchema = z.object({
  pages: z.array(z.object({ page: z.int(), version: z.string() })),
});

/** Stands for an undated wreck in the year columns, as no calendar year is 0. */
export const UNDATED = 0;

/** `GET map/pages/:page`: published wrecks with a position, as columns of equal length. */
export const pinPageSchema = z.object({
  page: z.int(),
  version: z.string(),
  id: z.array(z.int()),
  lat: z.array(z.number()),
  lon: z.array(z.number()),
  countryCode: z.array(z.string()),
  periodFrom: z.array(z.int()),
  periodTo: z.array(z.int()),
  isApproximate: z.array(z.literal([0, 1])),
  title: z.array(z.string()),
});

export type PinPageList = z.infer<typeof pinPageListSchema>;
export type PinPage = z.infer<typeof pinPageSchema>;
