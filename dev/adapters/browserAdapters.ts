import type { Adapters } from '@/adapters/AdaptersContext';

import { browserTokenStorage } from './browserTokenStorage';

export const browserAdapters: Adapters = {
  tokenStorage: browserTokenStorage,
};
