import { limits } from '../limits';
import type { CaseContents } from './CaseContents';
import { accepted, refused, type Decision } from './decision';
import type { EditOf } from './edits';
import type { BoardCard, BoardColumn } from './items';
import { stampsIfWinning, type ConflictRule } from './lastWrite';
import { laterOf } from './times';

export const COLUMN_IS_FULL = `A column holds at most ${limits.cardsInColumn} cards.`;

export function cardsIn(contents: CaseContents, column: BoardColumn): BoardCard[] {
  return contents
    .allOf('card')
    .filter(card => card.column === column)
    .sort((first, second) => first.position - second.position);
}

/** Numbers the cards from 0 in the order given, and gives those whose place that changes. */
function renumbered(cards: BoardCard[]): BoardCard[] {
  return cards.flatMap((card, position) =>
    card.position === position ? [] : { ...card, position },
  );
}

function othersIn(contents: CaseContents, column: BoardColumn, card: BoardCard): BoardCard[] {
  return cardsIn(contents, column).filter(({ id }) => id !== card.id);
}

/** The cards that move up when this one leaves its column. */
export function closingGapOf(contents: CaseContents, card: BoardCard): BoardCard[] {
  return renumbered(othersIn(contents, card.column, card));
}

/** Of two phones' moves of one card, the one made later stands, whichever arrives first. */
export function decideMove(
  contents: CaseContents,
  edit: EditOf<'move'>,
  wins: ConflictRule,
): Decision {
  const { itemId, column, index, madeAt } = edit;
  const card = contents.findOf('card', itemId);
  const stamps = card && stampsIfWinning(card, 'column', edit, wins);
  if (!card || !stamps) {
    return accepted();
  }
  const others = othersIn(contents, column, card);
  if (others.length >= limits.cardsInColumn) {
    return refused(COLUMN_IS_FULL);
  }

  const position = Math.min(index, others.length);
  const moved = { ...card, column, position, stamps, updatedAt: laterOf(card.updatedAt, madeAt) };
  const displaced = renumbered([...others.slice(0, position), moved, ...others.slice(position)]);
  const leftBehind = column === card.column ? [] : closingGapOf(contents, card);
  return accepted({ saved: [moved, ...displaced, ...leftBehind] });
}
