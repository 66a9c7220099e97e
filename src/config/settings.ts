import { Platform } from 'react-native';

export interface Settings {
  /** Has no trailing slash. */
  apiUrl: string;
  hasMapsKey: boolean;
}

function developmentApiUrl(): string {
  if (!__DEV__) {
    throw new Error('This release was built without API_URL. Set it in .env and build again.');
  }
  // Android's emulator knows the computer that runs it as 10.0.2.2.
  return Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://localhost:3000';
}

export function readSettings(given: { apiUrl?: string; mapsKey?: string }): Settings {
  return {
    apiUrl: given.apiUrl ? given.apiUrl.replace(/\/+$/, '') : developmentApiUrl(),
    hasMapsKey: Boolean(given.mapsKey),
  };
}

export const settings = readSettings({ apiUrl: API_URL, mapsKey: GOOGLE_MAPS_API_KEY });
