import type { Note, Zone } from '@lagan/domain/cases/items';
import { formatBytes } from '@lagan/domain/numbers';
import { formatPosition } from '@lagan/domain/positions';
import { excerptOf } from '@lagan/domain/text';
import Mustache from 'mustache';
import type { ExportedCase, ExportedEvidence } from '../ExportedCase';
import { describeZone } from '../words';
import { recordView } from './recordView';
import { template } from './template';

const RECORD_GONE = 'Record no longer available';
const columnNames = { to_review: 'To review', in_progress: 'In progress', confirmed: 'Confirmed' };
const cardKinds = { dossier: 'Dossier', note: 'Note', zone: 'Zone', evidence: 'Evidence' };

const timeFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
});
const formatTime = (time: Date | string) => `${timeFormat.format(new Date(time))} UTC`;

function titlesById({ dossier, notes, zones, evidence }: ExportedCase): Map<string, string> {
  return new Map([
    ...dossier.map(({ id, record }) => [id, record?.title ?? RECORD_GONE] as const),
    ...notes.map(({ id, body }) => [id, excerptOf(body)] as const),
    ...zones.map(({ id, name }) => [id, name] as const),
    ...evidence.map(({ id, caption }) => [id, caption] as const),
  ]);
}

function noteView({ id, body, updatedAt, earlierVersions }: Note) {
  return {
    id,
    body,
    time: formatTime(updatedAt),
    earlierVersions: earlierVersions.map(version => ({
      body: version.body,
      time: formatTime(version.madeAt),
    })),
  };
}

function zoneView(zone: Zone) {
  const { id, name, polygon } = zone;
  return { id, name, details: describeZone(zone), vertices: polygon.map(formatPosition) };
}

function evidenceView({ id, caption, date, position, file }: ExportedEvidence) {
  return {
    id,
    caption,
    date,
    position: position && formatPosition(position),
    file: file && {
      path: file.pathInZip,
      size: formatBytes(file.sizeBytes),
      // Embedded, because a phone often opens the report without the files beside it.
      thumbnail: file.thumbnail?.toString('base64'),
    },
  };
}

export function writeReport(exported: ExportedCase): string {
  const titles = titlesById(exported);
  const titled = (id: string) => ({ id, title: titles.get(id) });

  return Mustache.render(template, {
    title: exported.title,
    description: exported.description,
    exportedAt: formatTime(exported.exportedAt),
    dossier: exported.dossier.map(({ id, record }) => ({
      ...titled(id),
      record: record && recordView(record),
    })),
    notes: exported.notes.map(note => ({
      ...noteView(note),
      subject: note.dossierItemId && titled(note.dossierItemId),
    })),
    zones: exported.zones.map(zoneView),
    evidence: exported.evidence.map(evidenceView),
    board: exported.board.map(({ column, cards }) => ({
      name: columnNames[column],
      cards: cards.map(card => ({ ...titled(card.refId), kind: cardKinds[card.refType] })),
    })),
  });
}
