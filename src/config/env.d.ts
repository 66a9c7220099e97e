// In settings.ts, Babel replaces these names with their values from .env.
declare const API_URL: string;
declare const GOOGLE_MAPS_API_KEY: string;
