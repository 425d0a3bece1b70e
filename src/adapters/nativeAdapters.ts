import type { Adapters } from './AdaptersContext';
import { nativeFileAdapter } from './files/nativeFileAdapter';
import { secureTokenStorage } from './token-storage/secureTokenStorage';

export const nativeAdapters: Adapters = {
  files: nativeFileAdapter,
  tokenStorage: secureTokenStorage,
};
