import type { Adapters } from '@/adapters/AdaptersContext';

import { browserFileAdapter } from './browserFileAdapter';
import { browserTokenStorage } from './browserTokenStorage';

export const browserAdapters: Adapters = {
  files: browserFileAdapter,
  tokenStorage: browserTokenStorage,
};
