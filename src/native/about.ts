import { ReactNativeLegal } from 'react-native-legal';
import { version } from '../../package.json';
import type { Device } from '../device/Device';

export const about: Device['about'] = {
  version,
  showLicences: title => ReactNativeLegal.launchLicenseListScreen(title),
};
