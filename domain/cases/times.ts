import type { CaseContents } from './CaseContents';

/** Times are ISO text in UTC, which sorts as the times do. */
export function laterOf(first: string, second: string): string {
  return first > second ? first : second;
}

export function newestFirst<Item extends { updatedAt: string }>(items: Item[]): Item[] {
  return items
    .map(item => ({ item, time: Date.parse(item.updatedAt) }))
    .sort((first, second) => second.time - first.time)
    .map(({ item }) => item);
}

export function lastUpdateIn(contents: CaseContents): string {
  return contents.all().reduce((latest, item) => laterOf(latest, item.updatedAt), '');
}
