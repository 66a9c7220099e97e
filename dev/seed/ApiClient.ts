import { randomUUID } from 'node:crypto';
import { sessionSchema, type Credentials } from '@lagan/domain/accounts';
import { recordListSchema, type RecordSummary } from '@lagan/domain/archive/listing';
import {
  archiveRecordSchema,
  type ArchiveRecord,
  type recordContentSchema,
} from '@lagan/domain/archive/record';
import type { wreckSchema } from '@lagan/domain/archive/wreck';
import type { Intent } from '@lagan/domain/cases/edits';
import type { CaseItem } from '@lagan/domain/cases/items';
import { changesSchema, editAnswersSchema } from '@lagan/domain/cases/sync';
import { mediaFileSchema, type MediaFile } from '@lagan/domain/media';
import type { z } from 'zod';

export type RecordFacts = z.input<typeof recordContentSchema>;
export type WreckFacts = Omit<z.input<typeof wreckSchema>, 'type' | 'status'>;

interface Upload {
  recordId: string;
  bytes: Uint8Array;
  caption?: string;
  credit?: string;
  /** An image's place in the gallery. Without one it goes last. */
  position?: number;
}

interface EvidenceUpload {
  /** The evidence's `mediaFileId`. */
  id: string;
  caseId: string;
  evidenceId: string;
  bytes: Uint8Array;
}

/** One account's calls to a running API, for the seed and the browser journeys. */
export class ApiClient {
  private authorization: Record<string, string> = {};

  constructor(private readonly apiUrl: string) {}

  async signIn(login: Credentials): Promise<void> {
    const { token } = sessionSchema.parse(await this.postJson('auth/sign-in', login));
    this.authorization = { authorization: `Bearer ${token}` };
  }

  async publish(facts: RecordFacts): Promise<ArchiveRecord> {
    const content = { ...facts, status: 'published' };
    return archiveRecordSchema.parse(await this.postJson('records', content));
  }

  publishWreck(facts: WreckFacts): Promise<ArchiveRecord> {
    return this.publish({ ...facts, type: 'wreck' });
  }

  async read(id: string): Promise<ArchiveRecord> {
    return archiveRecordSchema.parse(await this.send('GET', `records/${id}`));
  }

  async search(words: string): Promise<RecordSummary[]> {
    const query = new URLSearchParams({ q: words });
    return recordListSchema.parse(await this.send('GET', `records?${query}`)).items;
  }

  async upload({
    recordId,
    bytes,
    caption = '',
    credit = '',
    position,
  }: Upload): Promise<MediaFile> {
    const place = position ?? (await this.read(recordId)).images.length;
    const fields = { id: randomUUID(), recordId, caption, credit, position: String(place) };
    return this.postFile(fields, bytes);
  }

  uploadEvidence({ bytes, ...fields }: EvidenceUpload): Promise<MediaFile> {
    return this.postFile(fields, bytes);
  }

  async editCases(intents: Intent[]): Promise<void> {
    const now = new Date().toISOString();
    const edits = intents.map(intent => ({ ...intent, id: randomUUID(), madeAt: now }));
    const reply = await this.postJson('cases/edits', { sentAt: now, edits });
    const refused = editAnswersSchema.parse(reply).answers.find(answer => answer.refusal);
    if (refused) {
      throw new Error(`An edit was refused: ${refused.refusal}`);
    }
  }

  /** The first page only. */
  async readCaseItems(): Promise<CaseItem[]> {
    return changesSchema.parse(await this.send('GET', 'cases/changes')).items;
  }

  private async postFile(fields: Record<string, string>, bytes: Uint8Array): Promise<MediaFile> {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', new Blob([new Uint8Array(bytes)]));
    return mediaFileSchema.parse(await this.send('POST', 'media', form));
  }

  private postJson(route: string, body: object): Promise<unknown> {
    return this.send('POST', route, new Blob([JSON.stringify(body)], { type: 'application/json' }));
  }

  private async send(method: string, route: string, body?: Blob | FormData): Promise<unknown> {
    const url = `${this.apiUrl}/v1/${route}`;
    const response = await fetch(url, { method, headers: this.authorization, body });
    if (!response.ok) {
      throw new Error(`${method} ${route} answered ${response.status}: ${await response.text()}`);
    }
    return response.json();
  }
}
