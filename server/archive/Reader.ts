import type { RecordStatus } from '@lagan/domain/archive/commonFields';

export interface Reader {
  id: string;
  isCurator: boolean;
}

export function mayRead(reader: Reader, record: { status: RecordStatus }): boolean {
  return record.status === 'published' || reader.isCurator;
}
