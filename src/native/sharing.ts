import Share from 'react-native-share';
import type { Sharing } from '../device/Sharing';

/** On Android, only the folders in res/xml/share_download_paths.xml can be shared from. */
export const sharing: Sharing = {
  async share({ uri, mime, title }) {
    await Share.open({ url: uri, type: mime, title, subject: title, failOnCancel: false });
  },
};
