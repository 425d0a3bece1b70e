import { Share } from 'react-native';

import type { ShareSheet } from './ShareSheet';

export const nativeShareSheet: ShareSheet = {
  async shareMessage(message) {
    // Android drops the `url` option, so links are part of the message.
    await Share.share({ message });
  },
};
