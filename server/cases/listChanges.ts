import type { Changes, ChangesQuery } from '@lagan/domain/cases/sync';
import type { Backend } from '../Backend';
import type { CaseReader } from './CaseStore';
import { requireKnownRevision } from './revisions';

export const entriesInPage = 250;

/** A page runs on to the end of a revision, since a cursor cannot point inside one. */
async function readPage(reader: CaseReader, since: number): Promise<Omit<Changes, 'isFromStart'>> {
  const latest = await reader.latestRevision();
  if (!latest || latest.number === since) {
    return { items: [], deleted: [], cursor: latest?.token ?? null, hasMore: false };
  }

  const end = (await reader.findRevisionReaching(entriesInPage, since)) ?? latest;
  const entries = await reader.listChanged(since, end.number);
  return {
    items: entries.flatMap(({ item }) => item ?? []),
    deleted: entries.filter(({ item }) => !item).map(({ caseId, id }) => ({ caseId, id })),
    cursor: end.token,
    hasMore: end.number < latest.number,
  };
}

export function listChanges(
  { cases }: Backend,
  ownerId: string,
  query: ChangesQuery,
): Promise<Changes> {
  return cases.read(ownerId, async reader => {
    await requireKnownRevision(reader, query.after);
    const since = query.since ? await reader.findRevision(query.since) : undefined;
    return { ...(await readPage(reader, since?.number ?? 0)), isFromStart: !since };
  });
}
