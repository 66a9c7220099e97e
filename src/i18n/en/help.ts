export const help = {
  open: 'Help',
  explore: {
    title: 'Using the map',
    tips: [
      {
        heading: 'Pins and numbers',
        text: 'Tap a number to zoom in on its wrecks, and a pin to preview one. A dashed halo marks an approximate position; its size means nothing.',
      },
      {
        heading: 'Lines and shapes',
        text: 'Lines are historical routes, and squares are trade ports. Shaded shapes are the zones of your active cases.',
      },
      {
        heading: 'Search and filters',
        text: 'Search flies to a wreck by name. Filters narrow the map by type, country and years. A period hides undated records.',
      },
      {
        heading: 'With no signal',
        text: 'The pins stay on your phone, but the map behind them may be blank. Lagan is never a chart to navigate by.',
      },
    ],
  },
  archive: {
    title: 'Using the Archive',
    tips: [
      {
        heading: 'Three sections',
        text: 'Wrecks, Expeditions and Trade hold what curators have published. Routes are under Trade.',
      },
      {
        heading: 'Search',
        text: 'It looks at titles in the section that is open. Accents and capitals do not matter, and a small slip is forgiven.',
      },
      {
        heading: 'Countries',
        text: "A record's country is where the site lies, not the ship's flag.",
      },
      {
        heading: 'With no signal',
        text: 'Records that you have opened before are listed, with their images.',
      },
    ],
  },
  record: {
    title: 'Reading a record',
    tips: [
      {
        heading: 'Images and models',
        text: 'Tap an image to see it fullscreen, then pinch or swipe. "View 3D" shows when the record has a model.',
      },
      {
        heading: 'Keeping it',
        text: '"Add to dossier" puts the record in one of your cases, or in a new one.',
      },
    ],
  },
  research: {
    title: 'Your cases',
    tips: [
      {
        heading: 'One case for each question',
        text: 'A case holds a dossier, notes, zones, evidence and a board. Nobody else can see it, not even a curator.',
      },
      {
        heading: 'Archive or delete',
        text: 'Swipe a case to the left, or open its menu. An archived case can be restored; a deleted one cannot.',
      },
      {
        heading: 'Pending',
        text: 'The change is safe on this phone, and syncs by itself when there is a signal. Pull the list down to sync now.',
      },
      {
        heading: 'Needs attention',
        text: 'A change that the server could not take, or lost in a restore, waits there with its content, until you save it again or discard it.',
      },
    ],
  },
  dossier: {
    title: 'The dossier',
    tips: [
      {
        heading: 'Adding records',
        text: 'Open a record from the map or the Archive and tap "Add to dossier". Its text is then kept on this phone. For its images and model too, choose "Keep offline" in the case menu.',
      },
      {
        heading: 'Withdrawn records',
        text: 'If a curator unpublishes a record, it keeps its place here as "Record no longer available".',
      },
      {
        heading: 'Removing one',
        text: 'Use its menu. Notes that link to it stay, without the link.',
      },
    ],
  },
  notes: {
    title: 'Notes',
    tips: [
      {
        heading: 'Writing',
        text: 'A note takes up to 10,000 characters and can link to one dossier record. What you type is kept even if the app closes.',
      },
      {
        heading: 'Two devices',
        text: 'If both change one note, the later text shows. The other stays as an earlier version that you can restore.',
      },
    ],
  },
  zones: {
    title: 'Zones',
    tips: [
      {
        heading: 'Drawing',
        text: 'Tap from 3 to 100 points in order, or type them. Drag a point to move it. The outline must not cross itself.',
      },
      {
        heading: 'Area',
        text: 'Edges follow the shortest way over the globe, so long ones look curved.',
      },
      {
        heading: 'Wrecks inside',
        text: 'The list works with no signal. A wreck whose position is approximate may really lie outside.',
      },
    ],
  },
  evidence: {
    title: 'Evidence',
    tips: [
      {
        heading: 'What you can add',
        text: 'Up to 200 items: JPEG, PNG or HEIC images of up to 15 MB, and PDFs of up to 25 MB.',
      },
      {
        heading: 'Pending upload',
        text: 'The file is only on the phone that added it. It is sent when that phone has a signal and Lagan is open.',
      },
      {
        heading: 'Positions',
        text: 'The server removes the GPS position from each photo. Type or pick a position if you want one kept.',
      },
    ],
  },
  board: {
    title: 'The board',
    tips: [
      {
        heading: 'Sending cards',
        text: '"Send to board" lists all that is in the case. The cards that you choose land in To review.',
      },
      {
        heading: 'Moving them',
        text: 'Drag a card by its dots to reorder it. Its menu moves it to another column. Swipe sideways to change column.',
      },
      {
        heading: 'Cards follow their items',
        text: 'Tap a card to open its item. Deleting the item deletes the card.',
      },
    ],
  },
  profile: {
    title: 'Your profile',
    tips: [
      {
        heading: 'Password',
        text: 'Changing it signs you out on your other devices. Their unsent work waits for the next sign-in.',
      },
      {
        heading: 'Permissions',
        text: 'Lagan asks only when you use a feature that needs one, and works without them.',
      },
      {
        heading: 'Signing out',
        text: "It removes your account's data from this phone. Whatever has synced stays on the server.",
      },
    ],
  },
  imports: {
    title: 'Importing a register',
    tips: [
      {
        heading: 'Check the columns',
        text: 'Usual headers are matched for you. Change any match, and give a country or a unit where the file has none.',
      },
      {
        heading: 'Problems',
        text: 'A cell that cannot be read is left empty and listed with its row. The rest of that wreck is still imported.',
      },
      {
        heading: 'Protected sites',
        text: 'Mark war graves and the like before you publish, by a column or for the whole file.',
      },
      {
        heading: 'Updating a register',
        text: 'Import the newer file under the same register name. Wrecks are matched by reference, and keep their media and protection.',
      },
    ],
  },
  editor: {
    title: 'The curator editor',
    tips: [
      {
        heading: 'Drafts',
        text: 'Only curators see a draft and its media. Unpublishing makes a record a draft again.',
      },
      {
        heading: 'Images and models',
        text: 'The record is saved at once, and each file joins it when its upload arrives. The first image is the header.',
      },
      {
        heading: 'Two curators',
        text: 'If someone saves the record while you edit it, your save is refused and your typing is kept.',
      },
    ],
  },
};
