import type { Adapters } from './AdaptersContext';
import { secureTokenStorage } from './token-storage/secureTokenStorage';

export const nativeAdapters: Adapters = {
  tokenStorage: secureTokenStorage,
};
