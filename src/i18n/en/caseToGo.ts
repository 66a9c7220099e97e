export const caseToGo = {
  title: 'Offline and export',
  keep: {
    title: 'Keep offline',
    explanation:
      "A case's text is always on this phone. Keep its evidence and its dossier's images and 3D models here too, with any that it gains later.",
    size: 'Size on this phone',
    ready: 'Ready to use with no signal.',
    waiting_one: '1 evidence file is still only on the device that added it.',
    waiting_other: '{{count}} evidence files are still only on the device that added them.',
    check: 'Check for new files',
    stop: 'Stop keeping offline',
  },
  export: {
    title: 'Export case',
    explanation:
      'One ZIP with a printable report, the zones and positions as GeoJSON and KML, and the evidence at full size.',
    preparing: 'Preparing the export',
    incompleteTitle: 'The export would be incomplete',
    incomplete_one: '1 change or file has not reached the server, and would be left out.',
    incomplete_other:
      '{{count}} changes or files have not reached the server, and would be left out.',
    anyway: 'Export anyway',
  },
};
