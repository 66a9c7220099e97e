import { limits } from '../limits';
import type { CaseContents } from './CaseContents';
import { accepted, refused, type Decision } from './decision';
import type { EditOf } from './edits';
import type { BoardCard, BoardColumn } from './items';
import { laterOf } from './times';

export const COLUMN_IS_FULL = `A column holds at most ${limits.cardsInColumn} cards.`;

export function cardsIn(contents: CaseContents, column: BoardColumn): BoardCard[] {
  return contents
    .allOf('card')
    .filter(card => card.column === column)
    .sort((first, second) => first.position - second.position);
}

/** Numbers the cards from 0 in the order given, and gives those whose place that changes. */
function renumbered(cards: BoardCard[], column: BoardColumn): BoardCard[] {
  return cards.flatMap((card, position) =>
    card.position === position && card.column === column ? [] : { ...card, column, position },
  );
}

function othersIn(contents: CaseContents, column: BoardColumn, card: BoardCard): BoardCard[] {
  return cardsIn(contents, column).filter(({ id }) => id !== card.id);
}

/** The cards that move up when this one leaves its column. */
export function closingGapOf(contents: CaseContents, card: BoardCard): BoardCard[] {
  return renumbered(othersIn(contents, card.column, card), card.column);
}

export function decideMove(contents: CaseContents, edit: EditOf<'move'>): Decision {
  const { itemId, column, index, madeAt } = edit;
  const card = contents.findOf('card', itemId);
  if (!card) {
    return accepted();
  }
  const others = othersIn(contents, column, card);
  if (others.length >= limits.cardsInColumn) {
    return refused(COLUMN_IS_FULL);
  }

  const moved = { ...card, updatedAt: laterOf(card.updatedAt, madeAt) };
  const arrivedIn = renumbered([...others.slice(0, index), moved, ...others.slice(index)], column);
  const leftBehind = column === card.column ? [] : closingGapOf(contents, card);
  return accepted({ saved: [...arrivedIn, ...leftBehind] });
}
