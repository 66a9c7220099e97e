import { summaryOf, type ArchiveRecord, type WreckRecord } from '@lagan/domain/archive/record';
import type { Zone } from '@lagan/domain/cases/items';
import type { ExportedCase, ExportedEvidence } from '../ExportedCase';
import { describeAccuracy, describeZone } from '../words';
import { pointShape, routeShape, zoneShape, type Shape } from './shapes';

/** One feature of the map files. */
export interface Place {
  kind: 'zone' | 'wreck' | 'port' | 'route' | 'evidence';
  name: string;
  details: string;
  shape: Shape;
}

function zonePlace(zone: Zone): Place {
  return {
    kind: 'zone',
    name: zone.name,
    details: describeZone(zone),
    shape: zoneShape(zone.polygon),
  };
}

function wreckPlaces(wreck: WreckRecord): Place[] {
  const { title: name, position } = summaryOf(wreck);
  const details = describeAccuracy(wreck);
  return position ? [{ kind: 'wreck', name, details, shape: pointShape(position) }] : [];
}

function recordPlaces(record: ArchiveRecord): Place[] {
  const { title } = record;
  switch (record.type) {
    case 'wreck':
      return wreckPlaces(record);
    case 'trade':
      return record.ports.map(port => ({
        kind: 'port',
        name: port.name,
        details: title,
        shape: pointShape(port),
      }));
    case 'route':
      return [
        { kind: 'route', name: title, details: record.period, shape: routeShape(record.points) },
      ];
    case 'expedition':
      return [];
  }
}

function evidencePlaces({ caption: name, position, file }: ExportedEvidence): Place[] {
  const details = file?.pathInZip ?? '';
  return position ? [{ kind: 'evidence', name, details, shape: pointShape(position) }] : [];
}

export function placesOf({ zones, dossier, evidence }: ExportedCase): Place[] {
  return [
    ...zones.map(zonePlace),
    ...dossier.flatMap(({ record }) => (record ? recordPlaces(record) : [])),
    ...evidence.flatMap(evidencePlaces),
  ];
}
