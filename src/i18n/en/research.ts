export const research = {
  title: 'Research',
  subtitle: 'Your private cases',
  statuses: { active: 'Active', archived: 'Archived' },
  caseLine: '{{status}} · updated {{day}}',
  empty: {
    active: {
      title: 'No cases yet',
      message: 'Start a case to gather records, notes, zones and evidence. Only you can see it.',
    },
    archived: {
      title: 'No archived cases',
      message: 'Swipe a finished case, or open its menu, to put it away here.',
    },
  },
  gone: { title: 'This case has been deleted', message: 'Go back to see your other cases.' },
  newCase: 'New case',
  editCase: 'Edit case',
  caseTitle: 'Title',
  description: 'Description',
  descriptionHint: 'What do you want to find out?',
  archive: 'Archive',
  restore: 'Restore',
  items: {
    case: 'Case',
    dossier: 'Dossier item',
    note: 'Note',
    zone: 'Zone',
    evidence: 'Evidence',
    card: 'Board card',
    other: 'Item',
  },

  pending: 'Pending',
  notSaved: 'That change was not saved',
  offline_zero: "You're offline. Your cases still work.",
  offline_one: "You're offline. 1 change will sync later.",
  offline_other: "You're offline. {{count}} changes will sync later.",
  syncFailed_zero: 'Could not check for changes from your other devices.',
  syncFailed_one: 'Could not sync. 1 change waits on this phone.',
  syncFailed_other: 'Could not sync. {{count}} changes wait on this phone.',
  unsaved: {
    case: 'You have an unsaved case.',
    note: 'You have an unsaved note.',
    zone: 'You have an unsaved zone.',
    evidence: 'You have unsaved changes to evidence.',
  },
  continue: 'Continue',

  deleteQuestions: {
    case: {
      title: 'Delete this case?',
      message: 'Everything in it is deleted too, on all your devices. This cannot be undone.',
      confirmLabel: 'Delete case',
    },
    dossier: {
      title: 'Remove from the dossier?',
      message: 'Its board card goes too. Notes that link to it are kept.',
      confirmLabel: 'Remove',
    },
    note: {
      title: 'Delete this note?',
      message: 'Its board card goes too. This cannot be undone.',
      confirmLabel: 'Delete note',
    },
    zone: {
      title: 'Delete this zone?',
      message: 'Its board card goes too. This cannot be undone.',
      confirmLabel: 'Delete zone',
    },
    evidence: {
      title: 'Delete this evidence?',
      message: 'Its file and its board card go too. This cannot be undone.',
      confirmLabel: 'Delete evidence',
    },
    card: {
      title: 'Remove from the board?',
      message: 'The item itself stays in the case.',
      confirmLabel: 'Remove',
    },
  },
};

export const dossier = {
  title: 'Dossier',
  empty: {
    title: 'The dossier is empty',
    message: 'Open a record and tap "Add to dossier". It then reads offline too.',
  },
  browse: 'Browse the Archive',
  add: 'Add to dossier',
  added: 'Added to {{title}}',
  duplicate: 'Already in this case',
  newCaseTitle: 'Title of the new case',
  createAndAdd: 'Create and add',
  remove: 'Remove from dossier',
  notDownloaded: 'Not on this phone yet',
};

export const notes = {
  title: 'Notes',
  empty: { title: 'No notes yet', message: 'Write down what you find. Notes need no signal.' },
  newNote: 'New note',
  editNote: 'Edit note',
  link: 'Linked record',
  noLink: 'None',
  linkHint: "Optional: one record from this case's dossier.",
  earlierVersions_one: '1 earlier version',
  earlierVersions_other: '{{count}} earlier versions',
  compare: 'Compare',
  versionsTitle: 'Versions of this note',
  versionsExplained:
    'It was changed on two devices. The later text shows, and the other is kept until you dismiss it.',
  current: 'Current text',
  dismiss: 'Dismiss',
  dismissQuestion: {
    title: 'Dismiss this version?',
    message: 'Its text is deleted for good.',
    confirmLabel: 'Dismiss version',
  },
};

export const attention = {
  title: 'Needs attention',
  subtitle: 'Work that is only on this phone',
  notice_one: 'Needs attention: 1 change',
  notice_other: 'Needs attention: {{count}} changes',
  review: 'Review',
  empty: { title: 'All dealt with', message: 'Go back to carry on with your cases.' },
  actions: {
    add: '{{item}} not saved',
    update: '{{item}} not changed',
    delete: '{{item}} not deleted',
    move: '{{item}} not moved',
    dismissVersion: 'Version not dismissed',
  },
  saveAgain: 'Save again',
  newTitle: 'Recovered work',
  goesToNewCase: 'Saving it again puts it in a case named “{{title}}”.',
  saveAll: 'Save all again',
  discard: 'Discard',
  discardQuestion: {
    title: 'Discard this change?',
    message: 'No other device has it. Copy any text that you want to keep first.',
    confirmLabel: 'Discard change',
  },
};
