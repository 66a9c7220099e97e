import { z } from 'zod';
import { limits } from '../limits';
import { formatNumber } from '../numbers';
import { latitudeSchema, longitudeSchema } from '../positions';
import { textSchema } from '../text';
import { commonFieldsSchema, optionalYearSchema } from './commonFields';
import { sourcesSchema } from './sources';

export const positionAccuracySchema = z.enum(['exact', 'approximate', 'unknown']);

function measureSchema(maximum: number) {
  const outOfRange = `Enter a number from 0 to ${formatNumber(maximum)}.`;
  return z.number().min(0, outOfRange).max(maximum, outOfRange).nullable().default(null);
}

export const wreckSchema = commonFieldsSchema
  .safeExtend({
    type: z.literal('wreck'),
    lat: latitudeSchema.nullable().default(null),
    lon: longitudeSchema.nullable().default(null),
    positionAccuracy: positionAccuracySchema,
    /** Researchers get a protected site's position rounded, and marked as approximate. */
    isProtected: z.boolean().default(false),
    vesselType: textSchema(limits.shortTextLength).default(''),
    builtYear: optionalYearSchema,
    lostYear: optionalYearSchema,
    cause: textSchema(limits.shortTextLength).default(''),
    lengthM: measureSchema(limits.lengthM),
    tonnage: measureSchema(limits.tonnage),
    depthM: measureSchema(limits.depthM),
    history: textSchema(limits.longTextLength).default(''),
    sources: sourcesSchema,
  })
  .refine(wreck => wreck.positionAccuracy === 'unknown' || wreck.lat !== null, {
    path: ['lat'],
    message: 'Enter a latitude, or mark the position as unknown.',
  })
  .refine(wreck => wreck.positionAccuracy === 'unknown' || wreck.lon !== null, {
    path: ['lon'],
    message: 'Enter a longitude, or mark the position as unknown.',
  })
  .refine(wreck => wreck.positionAccuracy !== 'unknown' || (wreck.lat ?? wreck.lon) === null, {
    path: ['positionAccuracy'],
    message: 'A wreck of unknown position has no coordinates.',
  })
  .refine(
    ({ builtYear, lostYear }) => builtYear === null || lostYear === null || builtYear <= lostYear,
    { path: ['builtYear'], message: 'A ship cannot be built after it was lost.' },
  );

export type PositionAccuracy = z.infer<typeof positionAccuracySchema>;
export type WreckContent = z.infer<typeof wreckSchema>;
