export const colors = {
  primary: '#1565C0',
  primaryBright: '#1E88E5',
  primaryDeep: '#0D47A1',
  primaryTint: '#E3F2FD',
  onPrimary: '#FFFFFF',

  cyan: '#007C91',
  cyanBright: '#00ACC1',
  /** Too light for text. */
  buoy: '#FF5722',

  page: '#FFFFFF',
  card: '#F5F5F5',
  border: '#E0E0E0',
  fieldBorder: '#8A8A8A',
  text: '#212121',
  textSecondary: '#616161',
  scrim: 'rgba(0, 0, 0, 0.45)',
  scrimDeep: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.22)',

  error: '#D32F2F',
  errorDeep: '#B71C1C',
  errorTint: '#FFEBEE',
  success: '#2E7D32',
  successTint: '#E8F5E9',
  caution: '#8A3B00',
  cautionBright: '#F57C00',
  cautionTint: '#FFF3E0',

  zoneFill: 'rgba(0, 172, 193, 0.25)',
  refusedZoneFill: 'rgba(211, 47, 47, 0.15)',
  water: '#B3E5FC',
  land: '#E6EFE9',
  seaBed: '#06224D',
} as const;
