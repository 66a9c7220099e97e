import { sessionSchema, type Credentials } from '@lagan/domain/accounts';
import { recordListSchema, type RecordSummary } from '@lagan/domain/archive/listing';
import { archiveRecordSchema, type ArchiveRecord } from '@lagan/domain/archive/record';
import type { wreckSchema } from '@lagan/domain/archive/wreck';
import type { z } from 'zod';

export type WreckFacts = Omit<z.input<typeof wreckSchema>, 'type' | 'status'>;

/** One account's calls to a running API, for the seed and the browser journeys. */
export class ApiClient {
  private authorization: Record<string, string> = {};

  constructor(private readonly apiUrl: string) {}

  async signIn(login: Credentials): Promise<void> {
    const { token } = sessionSchema.parse(await this.send('POST', 'auth/sign-in', login));
    this.authorization = { authorization: `Bearer ${token}` };
  }

  async publishWreck(facts: WreckFacts): Promise<ArchiveRecord> {
    const wreck = { ...facts, type: 'wreck', status: 'published' };
    return archiveRecordSchema.parse(await this.send('POST', 'records', wreck));
  }

  async search(words: string): Promise<RecordSummary[]> {
    const query = new URLSearchParams({ q: words });
    return recordListSchema.parse(await this.send('GET', `records?${query}`)).items;
  }

  private async send(method: string, route: string, body?: object): Promise<unknown> {
    const response = await fetch(`${this.apiUrl}/v1/${route}`, {
      method,
      headers: { ...this.authorization, ...(body && { 'content-type': 'application/json' }) },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${route} answered ${response.status}: ${await response.text()}`);
    }
    return response.json();
  }
}
