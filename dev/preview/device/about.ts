import { version } from '../../../package.json';
import type { Device } from '../../../src/device/Device';

export const about: Device['about'] = {
  version,
  showLicences: title => window.alert(`${title}\n\nOnly a phone build has this list.`),
};
