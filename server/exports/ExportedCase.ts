import type { ArchiveRecord } from '@lagan/domain/archive/record';
import type { BoardCard, BoardColumn, Evidence, Note, Zone } from '@lagan/domain/cases/items';

export interface EvidenceFile {
  pathInZip: string;
  pathInStore: string;
  sizeBytes: number;
  /** A JPEG, or null for a document. */
  thumbnail: Buffer | null;
}

export type ExportedEvidence = Omit<Evidence, 'file'> & { file: EvidenceFile | null };

/** All that an export is written from. It holds nothing that a researcher may not see. */
export interface ExportedCase {
  title: string;
  description: string;
  exportedAt: Date;
  /** A record that is no longer published is null. */
  dossier: { id: string; record: ArchiveRecord | null }[];
  notes: Note[];
  zones: Zone[];
  evidence: ExportedEvidence[];
  board: { column: BoardColumn; cards: BoardCard[] }[];
}
