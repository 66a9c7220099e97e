import type { Camera } from '../device/MapView';

/** Western Europe, until there are pins to frame. */
export const openingCamera: Camera = { center: { lat: 44, lon: -8 }, zoom: 3 };
