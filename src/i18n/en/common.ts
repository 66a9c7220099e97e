export const common = {
  appName: 'Lagan',
  appSubtitle: 'Shipwreck research map',
  researchOnly:
    'For documentary, educational and research use only. Not a nautical chart or a navigation tool.',
  notForNavigation: 'Not for navigation',
  tabs: { explore: 'Explore', archive: 'Archive', research: 'Research', profile: 'Profile' },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  save: 'Save',
  undo: 'Undo',
  edit: 'Edit',
  delete: 'Delete',
  optionsFor: 'Options for {{name}}',
  today: 'today',
  yesterday: 'yesterday',
  retry: 'Retry',
  loading: 'Loading',
  couldNotLoad: 'Could not load this',
  clearSearch: 'Clear search',
  showTyping: 'Show what you typed',
  hideTyping: 'Hide what you typed',
  fixFields: 'Check the marked fields.',
  discard: {
    title: 'Discard changes?',
    message: 'What you changed here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
};

export const failures = {
  unreachable: "You're offline, or Lagan cannot be reached. Check your connection.",
  timedOut: 'Lagan took too long to answer. Try again.',
  failed: 'Something went wrong on our side. Try again in a moment.',
  onPhone: 'This phone could not store or read that. Free some space and try again.',
};

export const countries = {
  country: 'Country',
  title: 'Countries',
  all: 'All countries',
  showAll: 'Show all',
  several: '{{count}} countries',
  choose: 'Choose a country',
  search: 'Search countries',
  none: 'Countries appear here once they have records.',
  noMatch: 'No country matches. Check the spelling.',
};

export const permissions = {
  continue: 'Continue',
  notNow: 'Not now',
  openSettings: 'Open Settings',
  location: {
    title: 'Use your location?',
    reason: 'Lagan uses your location only to centre the map. It is never stored or sent to us.',
  },
  camera: {
    title: 'Use your camera?',
    reason: 'Lagan uses the camera only when you photograph evidence. Only you can see the photos.',
  },
};
