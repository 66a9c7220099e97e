import { zoneFieldsSchema, type Zone } from '@lagan/domain/cases/items';
import { z } from 'zod';
import { checkedBy, positionsText, typedPositions } from '../../components/form/typedValues';
import { useItemForm } from '../../hooks/useItemForm';

// Tapped or typed, the points are held as text, so that a draft keeps even a half-typed line.
const typedZone = zoneFieldsSchema.extend({ name: z.string(), polygon: typedPositions });
const zoneFormSchema = checkedBy(typedZone, zoneFieldsSchema);

function valuesOf(zone?: Zone): z.input<typeof typedZone> {
  return {
    type: 'zone',
    name: zone?.name ?? '',
    kind: zone?.kind ?? 'search',
    polygon: positionsText(zone?.polygon ?? []),
  };
}

export function useZoneForm(place: { caseId: string; itemId: string }) {
  return useItemForm({ ...place, type: 'zone' }, zoneFormSchema, valuesOf);
}

export type ZoneForm = ReturnType<typeof useZoneForm>['form'];
