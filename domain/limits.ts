const minute = 60;
const hour = 60 * minute;
const day = 24 * hour;
const megabyte = 1024 * 1024;

export const limits = {
  emailLength: 254,
  passwordMinimumLength: 8,
  passwordLength: 128,
  displayNameLength: 80,
  tokenLength: 200,
  resendCooldownSeconds: 60,
  sessionIdleSeconds: 90 * day,
  mailLinkSeconds: { verify: day, reset: hour },
  mailsToRecipient: { times: 5, perSeconds: hour },
  takenEmailsByNetwork: { times: 50, perSeconds: 15 * minute },
  wrongPasswords: {
    byNetwork: { times: 300, perSeconds: 15 * minute },
    atAccount: { times: 50, perSeconds: 15 * minute },
    byNetworkAtAccount: { times: 10, perSeconds: 15 * minute },
    inReserve: { times: 2, perSeconds: 15 * minute },
  },
  requestBytes: megabyte,

  recordTitleLength: 300,
  shortTextLength: 500,
  summaryLength: 5_000,
  longTextLength: 50_000,
  earliestYear: -10_000,
  latestYear: 2200,
  lengthM: 1_000,
  tonnage: 1_000_000,
  depthM: 11_000,
  linkLength: 2_000,
  rowTextLength: 2_000,
  rowsInList: 200,
  routePoints: 500,

  uploadBytes: { image: 15 * megabyte, document: 25 * megabyte, model: 50 * megabyte },
  imagePixels: 120_000_000,
  imagesPerRecord: 60,
  mediaCacheBytes: 500 * megabyte,

  importRows: 250_000,
  importColumns: 500,
  importBytes: 100 * megabyte,

  caseTitleLength: 80,
  caseDescriptionLength: 2_000,
  noteLength: 10_000,
  earlierVersions: 50,
  casesInAccount: 1_000,
  itemsInCase: { dossier: 1_000, note: 5_000, zone: 200, evidence: 200 },
  zoneNameLength: 80,
  zoneVertices: 100,
  cardsInColumn: 200,
  evidenceBytesInAccount: 20 * 1024 * megabyte,
  editsInBatch: 250,
  editIdsInDelete: 20_000,

  searchLength: 100,
  searchResults: 50,
  listPageSize: 50,
  idsPerCheck: 500,
  idsPerPinPage: 5_000,
} as const;
