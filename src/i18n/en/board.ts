export const board = {
  title: 'Board',
  columns: { to_review: 'To review', in_progress: 'In progress', confirmed: 'Confirmed' },
  columnWithCount: '{{column}} {{total}}',
  empty: {
    to_review: {
      title: 'Nothing to review',
      message: 'Send records, notes, zones and evidence here to weigh them up.',
    },
    in_progress: {
      title: 'Nothing in progress',
      message: "Use a card's menu to move it here while you look into it.",
    },
    confirmed: {
      title: 'Nothing confirmed yet',
      message: "Use a card's menu to move it here once you are sure of it.",
    },
  },
  kinds: { dossier: 'DOSSIER', note: 'NOTE', zone: 'ZONE', evidence: 'EVIDENCE' },
  drag: 'Drag to reorder {{name}}',
  moveUp: 'Move up',
  moveDown: 'Move down',
  moveToTop: 'Move to the top',
  moveTo: 'Move to {{column}}',
  remove: 'Remove from board',

  send: 'Send to board',
  sendSubtitle: 'Choose the cards for To review',
  sendChosen_zero: 'Choose cards to send',
  sendChosen_one: 'Send 1 card',
  sendChosen_other: 'Send {{count}} cards',
  sent_zero: 'Those are already on the board.',
  sent_one: '1 card is now in To review.',
  sent_other: '{{count}} cards are now in To review.',
  onBoard: 'On the board',
  nothingToSend: {
    title: 'Nothing to send yet',
    message: 'Add a record, a note, a zone or evidence to this case first.',
  },
};
