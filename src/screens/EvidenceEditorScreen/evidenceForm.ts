import { evidenceFieldsSchema, type Evidence } from '@lagan/domain/cases/items';
import { z } from 'zod';
import {
  checkedBy,
  numberText,
  typedLatitude,
  typedLongitude,
  typedOptionalText,
} from '../../components/form/typedValues';

const typedEvidence = z.object({
  type: z.literal('evidence'),
  caption: z.string(),
  date: typedOptionalText,
  position: z
    .object({ lat: typedLatitude, lon: typedLongitude })
    .transform(position => (position.lat === null && position.lon === null ? null : position)),
});

export const evidenceFormSchema = checkedBy(typedEvidence, evidenceFieldsSchema);

export function valuesOf(item?: Evidence): z.input<typeof typedEvidence> {
  return {
    type: 'evidence',
    caption: item?.caption ?? '',
    date: item?.date ?? '',
    position: { lat: numberText(item?.position?.lat), lon: numberText(item?.position?.lon) },
  };
}
