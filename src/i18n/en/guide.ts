export const guide = {
  title: 'Guide',
  open: 'See how Lagan works',
  skip: 'Skip',
  next: 'Next',
  previous: 'Previous',
  finish: 'Get started',
  place: 'Step {{number}} of {{total}}',
  steps: {
    welcome: {
      title: 'From a pin to a finding',
      text: 'Lagan is wreckage marked with a buoy, so that it can be found again. Follow one investigation to see how the app works.',
    },
    map: {
      title: 'Spot a wreck on the map',
      text: 'Zoom in on a coast and tap a pin. A dashed halo means that its position is only approximate. This one has no name yet.',
    },
    archive: {
      title: 'Read it up in the Archive',
      text: 'Its record holds history, pictures and sometimes a 3D model. Expeditions and trade stories tell who sailed there, and why.',
    },
    dossier: {
      title: 'Open a case',
      text: 'Add the record to a private dossier in Research. Write notes and keep photos beside it, even with no signal.',
    },
    zone: {
      title: 'Draw the search zone',
      text: 'Tap its corners on the map. Lagan measures the area and lists each known wreck inside.',
    },
    board: {
      title: 'Weigh it up on the board',
      text: 'Send your leads to the board and move them from To review to Confirmed, until the wreck has its name back.',
    },
  },
};
