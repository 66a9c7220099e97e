import { plainFileName } from '@lagan/domain/folding';
import type { Sharing } from '../../../src/device/Sharing';

/** A download stands in for the share sheet. The browser adds the extension for the file's type. */
export const sharing: Sharing = {
  async share({ uri, title }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = plainFileName(title, 'shared');
    link.click();
  },
};
