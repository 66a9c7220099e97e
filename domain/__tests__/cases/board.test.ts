import { cardsIn } from '../../cases/board';
import { addingToDossier, deleting, moving, sendingToBoard } from '../../cases/intents';
import type { BoardColumn } from '../../cases/items';
import { limits } from '../../limits';
import {
  addingEvidence,
  addingNote,
  addingZone,
  CASE_ID,
  MONDAY,
  sampleCase,
  TUESDAY,
} from './sampleCase';

const FULL = 'A column holds at most 200 cards.';
const enoughToFill = Array.from({ length: limits.cardsInColumn }, (_, index) => `Note ${index}`);

/** A case with a card in To review for a note of each text. */
function boardOf(...texts: string[]) {
  const sample = sampleCase();
  const { apply, contents } = sample;
  const note = (text: string) => contents.allOf('note').filter(({ body }) => body === text)[0];
  const card = (text: string) =>
    contents.allOf('card').filter(({ refId }) => refId === note(text).id)[0];
  const column = (name: BoardColumn) =>
    cardsIn(contents, name).map(
      ({ position, refId }) => `${position} ${contents.findOf('note', refId)?.body}`,
    );

  for (const text of texts) {
    apply(addingNote(text));
    apply(sendingToBoard(note(text)));
  }
  return { ...sample, note, card, column };
}

describe('sending', () => {
  test('cards join the end of To review', () => {
    expect(boardOf('A', 'B', 'C').column('to_review')).toEqual(['0 A', '1 B', '2 C']);
  });

  test('an item that has a card gets no second one', () => {
    const { apply, contents, note, card } = boardOf('A');
    apply(moving(card('A'), 'confirmed', 0));

    apply(sendingToBoard(note('A')));

    expect(contents.allOf('card')).toMatchObject([{ column: 'confirmed' }]);
  });

  test('an item whose card was removed can be sent again', () => {
    const { apply, contents, note, card, column } = boardOf('A', 'B');
    apply(deleting(contents, card('A')));

    apply(sendingToBoard(note('A')));

    expect(column('to_review')).toEqual(['0 B', '1 A']);
  });

  test('an item that was deleted meanwhile quietly gets no card', () => {
    const { apply, contents, original } = boardOf();
    apply(deleting(contents, original));

    expect(apply(sendingToBoard(original))).toBeNull();
    expect(contents.countOf('card')).toBe(0);
  });

  test('a full To review refuses one more', () => {
    const { apply, original } = boardOf(...enoughToFill);

    expect(apply(sendingToBoard(original))).toBe(FULL);
  });
});

describe('moving', () => {
  test.each([
    ['A', 1, ['0 B', '1 A', '2 C']],
    ['C', 0, ['0 C', '1 A', '2 B']],
    ['B', 1, ['0 A', '1 B', '2 C']],
    ['A', 99, ['0 B', '1 C', '2 A']],
  ])('%s moved to place %i of its column leaves %j', (text, index, expected) => {
    const { apply, card, column } = boardOf('A', 'B', 'C');

    apply(moving(card(text), 'to_review', index));

    expect(column('to_review')).toEqual(expected);
  });

  test('the column that a card leaves closes up', () => {
    const { apply, card, column } = boardOf('A', 'B', 'C');

    apply(moving(card('A'), 'in_progress', 0));

    expect(column('to_review')).toEqual(['0 B', '1 C']);
  });

  test('the column that a card joins makes room', () => {
    const { apply, card, column } = boardOf('A', 'B');
    apply(moving(card('A'), 'confirmed', 0));

    apply(moving(card('B'), 'confirmed', 0));

    expect(column('confirmed')).toEqual(['0 B', '1 A']);
  });

  test('a full column refuses a card from another', () => {
    const { apply, card, original } = boardOf(...enoughToFill);
    apply(moving(card('Note 0'), 'confirmed', 0));
    apply(sendingToBoard(original));

    expect(apply(moving(card('Note 0'), 'to_review', 0))).toBe(FULL);
  });

  test('a full column can be reordered', () => {
    const { apply, card, column } = boardOf(...enoughToFill);

    apply(moving(card('Note 7'), 'to_review', 0));

    expect(column('to_review')[0]).toBe('0 Note 7');
  });

  test('a move of a card that is gone quietly does nothing', () => {
    const { apply, contents, card } = boardOf('A');
    const move = moving(card('A'), 'confirmed', 0);
    apply(deleting(contents, card('A')));

    expect(apply(move)).toBeNull();
    expect(contents.countOf('card')).toBe(0);
  });

  test.each([
    ['last', [MONDAY, TUESDAY]],
    ['first', [TUESDAY, MONDAY]],
  ])("the later of two phones' moves stands, when it arrives %s", (_, times) => {
    const { apply, card } = boardOf('A');
    const unmoved = card('A');

    times.forEach(time =>
      apply(moving(unmoved, time === TUESDAY ? 'confirmed' : 'in_progress', 0), time),
    );

    expect(card('A').column).toBe('confirmed');
  });

  test("being renumbered by a later move does not undo a card's own move", () => {
    const { apply, card, column } = boardOf('A', 'B');
    const offlineMove = moving(card('B'), 'confirmed', 0);
    apply(moving(card('A'), 'in_progress', 0), TUESDAY);

    apply(offlineMove, MONDAY);

    expect(column('confirmed')).toEqual(['0 B']);
  });
});

describe('deleting', () => {
  test.each([
    ['dossier', addingToDossier(CASE_ID, '7')],
    ['note', addingNote('Anchor')],
    ['zone', addingZone()],
    ['evidence', addingEvidence()],
  ] as const)('a deleted %s item takes its card with it', (type, addition) => {
    const { apply, contents } = boardOf();
    apply(addition);
    const [item] = contents.allOf(type);
    apply(sendingToBoard(item));
    const [itsCard] = contents.allOf('card');

    apply(deleting(contents, item));

    expect(contents.wasDeleted(itsCard.id)).toBe(true);
  });

  test.each(['note', 'card'] as const)('the column closes up behind a deleted %s', type => {
    const board = boardOf('A', 'B', 'C');

    board.apply(deleting(board.contents, board[type]('B')));

    expect(board.column('to_review')).toEqual(['0 A', '1 C']);
  });

  test('removing a card keeps its item', () => {
    const { apply, contents, note, card } = boardOf('A');

    apply(deleting(contents, card('A')));

    expect(note('A')).toBeDefined();
  });
});
