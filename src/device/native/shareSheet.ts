import Share from 'react-native-share';

import type { ShareSheet } from '../sharing';

export const shareSheet: ShareSheet = {
  // The `filename` option applies only to data URLs; a file keeps its name on disk.
  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
