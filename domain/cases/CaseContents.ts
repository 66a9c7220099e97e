import type { CaseItem, ItemOf, ItemType } from './items';

export interface ItemChanges {
  saved: CaseItem[];
  deletedIds: string[];
}

function isOfType<Type extends ItemType>(item: CaseItem, type: Type): item is ItemOf<Type> {
  return item.type === type;
}

/** One case and all that is in it, as edits are judged against it. */
export class CaseContents {
  private itemsByType = new Map<ItemType, Map<string, CaseItem>>();
  private deletedIds = new Set<string>();

  all(): CaseItem[] {
    return [...this.itemsByType.values()].flatMap(items => [...items.values()]);
  }

  allOf<Type extends ItemType>(type: Type): ItemOf<Type>[] {
    return [...(this.itemsByType.get(type)?.values() ?? [])].filter(item => isOfType(item, type));
  }

  countOf(type: ItemType): number {
    return this.itemsByType.get(type)?.size ?? 0;
  }

  find(id: string): CaseItem | undefined {
    return [...this.itemsByType.values()].find(items => items.has(id))?.get(id);
  }

  findOf<Type extends ItemType>(type: Type, id: string): ItemOf<Type> | undefined {
    const item = this.itemsByType.get(type)?.get(id);
    return item && isOfType(item, type) ? item : undefined;
  }

  wasDeleted(id: string): boolean {
    return this.deletedIds.has(id);
  }

  /** Unlike a deletion, this leaves the id free to be added again. */
  forget(id: string) {
    this.itemsByType.forEach(items => items.delete(id));
  }

  /** Changes this object, so that a long run of edits does not copy the case for each one. */
  apply({ saved, deletedIds }: ItemChanges): this {
    for (const id of deletedIds) {
      this.forget(id);
      this.deletedIds.add(id);
    }
    for (const item of saved) {
      const items = this.itemsByType.get(item.type) ?? new Map<string, CaseItem>();
      this.itemsByType.set(item.type, items.set(item.id, item));
      this.deletedIds.delete(item.id);
    }
    return this;
  }

  copy(): CaseContents {
    const copy = new CaseContents();
    this.itemsByType.forEach((items, type) => copy.itemsByType.set(type, new Map(items)));
    copy.deletedIds = new Set(this.deletedIds);
    return copy;
  }
}
