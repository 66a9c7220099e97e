import type { CaseContents } from '@lagan/domain/cases/CaseContents';
import { editedItemId } from '@lagan/domain/cases/edits';
import type { Case, ItemOf, ItemType } from '@lagan/domain/cases/items';
import { lastUpdateIn, newestFirst } from '@lagan/domain/cases/times';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../contexts/AccountContext';
import type { CaseBookState } from '../services/cases/caseBook';

export function useCaseBook<Part>(select: (state: CaseBookState) => Part): Part {
  return useStore(useAccount().caseBook.state, select);
}

export function useCaseContents(caseId: string) {
  return useCaseBook(state => state.cases.get(caseId));
}

// An edit replaces only its own case's contents, so no other case is read through again.
const datedCases = new WeakMap<CaseContents, Case[]>();

function datedCaseIn(contents: CaseContents): Case[] {
  const dated =
    datedCases.get(contents) ??
    contents.allOf('case').map(each => ({ ...each, updatedAt: lastUpdateIn(contents) }));
  datedCases.set(contents, dated);
  return dated;
}

/** Newest first. Each case is dated by the latest change to anything in it. */
export function useCaseList(status: Case['status']): Case[] {
  const cases = useCaseBook(state => state.cases);
  return useMemo(() => {
    const dated = [...cases.values()].flatMap(datedCaseIn);
    return newestFirst(dated.filter(each => each.status === status));
  }, [cases, status]);
}

/** Newest first. */
export function useCaseItems<Type extends ItemType>(caseId: string, type: Type): ItemOf<Type>[] {
  const contents = useCaseContents(caseId);
  return useMemo(() => newestFirst(contents?.allOf(type) ?? []), [contents, type]);
}

/** The items with unsent edits, and the cases that hold them. */
export function usePendingIds(): Set<string> {
  const outbox = useCaseBook(state => state.outbox);
  return useMemo(
    () => new Set(outbox.flatMap(({ edit }) => [edit.caseId, editedItemId(edit)])),
    [outbox],
  );
}
