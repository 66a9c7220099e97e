/** The fields of a wreck that an import writes, by the table that holds them. */
export const recordColumns = [
  'title',
  'countryCode',
  'yearFrom',
  'yearTo',
  'summary',
  'status',
] as const;

export const wreckColumns = [
  'lat',
  'lon',
  'positionAccuracy',
  'isProtected',
  'vesselType',
  'builtYear',
  'lostYear',
  'cause',
  'lengthM',
  'tonnage',
  'depthM',
  'history',
  'sources',
] as const;
