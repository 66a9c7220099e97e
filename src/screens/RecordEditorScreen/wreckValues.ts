import type { WreckRecord } from '@lagan/domain/archive/record';
import { positionAccuracySchema, wreckSchema } from '@lagan/domain/archive/wreck';
import { z } from 'zod';
import {
  checkedBy,
  numberText,
  typedLatitude,
  typedLongitude,
  typedNumber,
  typedYear,
  yearText,
} from '../../components/form/typedValues';
import { commonValuesOf, typedCommonFields } from './commonValues';
import { sourceRowsOf, typedSources } from './rowValues';

const typedWreck = typedCommonFields.extend({
  type: z.literal('wreck'),
  positionAccuracy: positionAccuracySchema,
  lat: typedLatitude,
  lon: typedLongitude,
  vesselType: z.string(),
  builtYear: typedYear,
  lostYear: typedYear,
  cause: z.string(),
  lengthM: typedNumber,
  tonnage: typedNumber,
  depthM: typedNumber,
  history: z.string(),
  isProtected: z.boolean(),
  sources: typedSources,
});

type WreckValues = z.input<typeof typedWreck>;

/** The form keeps hidden coordinates, in case the curator switches the accuracy back. */
function withoutHiddenPosition(values: WreckValues): WreckValues {
  return values.positionAccuracy === 'unknown' ? { ...values, lat: '', lon: '' } : values;
}

export const wreckFormSchema = checkedBy(
  z.transform(withoutHiddenPosition).pipe(typedWreck),
  wreckSchema,
);

export function wreckValuesOf(wreck?: WreckRecord): WreckValues {
  return {
    ...commonValuesOf(wreck),
    type: 'wreck',
    positionAccuracy: wreck?.positionAccuracy ?? 'approximate',
    lat: numberText(wreck?.lat),
    lon: numberText(wreck?.lon),
    vesselType: wreck?.vesselType ?? '',
    builtYear: yearText(wreck?.builtYear),
    lostYear: yearText(wreck?.lostYear),
    cause: wreck?.cause ?? '',
    lengthM: numberText(wreck?.lengthM),
    tonnage: numberText(wreck?.tonnage),
    depthM: numberText(wreck?.depthM),
    history: wreck?.history ?? '',
    isProtected: wreck?.isProtected ?? false,
    sources: sourceRowsOf(wreck?.sources),
  };
}
