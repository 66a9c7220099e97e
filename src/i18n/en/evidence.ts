export const evidence = {
  title: 'Evidence',
  empty: {
    title: 'No evidence yet',
    message: 'Add photos and documents. With no signal, they upload later.',
  },
  gone: { title: 'This evidence has been deleted', message: 'Go back to carry on with the case.' },
  kinds: { image: 'Image', document: 'PDF' },

  add: 'Add evidence',
  adding: 'Adding…',
  takePhoto: 'Take a photo',
  choosePhotos: 'Choose photos',
  chooseDocument: 'Choose a document',
  photoCaption: 'Photo, {{date}}',
  documentCaption: 'Document, {{date}}',
  notAdded: 'Not added',
  full: 'A case holds at most {{limit}} evidence items. Delete one to add another.',

  edit: 'Edit evidence',
  date: 'Date',
  dateHint: 'Optional: 1804, 1804-10 or 1804-10-05',
  position: 'Position',
  optionalPosition: 'Position (optional)',
  added: 'Added',

  viewFullscreen: 'View fullscreen',
  openDocument: 'Open document',
  onAnotherDevice: {
    title: 'Not uploaded yet',
    message: 'Open Lagan online on the device that added this file, and it will appear here.',
  },
  page: 'Page {{number}} of {{total}}',
  unreadable: {
    title: 'Could not open this PDF',
    message: 'It may be damaged, or locked with a password.',
  },
};
