import { z } from 'zod';
import { positionSchema } from '../positions';
import { recordIdSchema } from './commonFields';
import { recordSummarySchema } from './listing';
import { portSchema } from './trade';

const featureSchema = recordSummarySchema.pick({
  id: true,
  title: true,
  countryCode: true,
  yearFrom: true,
  yearTo: true,
});

/** `GET map/features`: what published records other than wrecks put on the map. */
export const mapFeaturesSchema = z.object({
  routes: z.array(featureSchema.extend({ points: z.array(positionSchema) })),
  trades: z.array(featureSchema.extend({ ports: z.array(portSchema) })),
  expeditions: z.array(featureSchema.extend({ wreckIds: z.array(recordIdSchema) })),
});

export type MapFeatures = z.infer<typeof mapFeaturesSchema>;
