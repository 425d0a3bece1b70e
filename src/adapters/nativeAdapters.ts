import type { Adapters } from './AdaptersContext';
import { nativeDatePicker } from './date-picker/nativeDatePicker';
import { nativeFileAdapter } from './files/nativeFileAdapter';
import { createMapboxAdapter } from './map/createMapboxAdapter';
import { nativePushGateway } from './push-gateway/nativePushGateway';
import { nativeShareSheet } from './share-sheet/nativeShareSheet';
import { secureTokenStorage } from './token-storage/secureTokenStorage';

export const nativeAdapters: Adapters = {
  datePicker: nativeDatePicker,
  files: nativeFileAdapter,
  map: createMapboxAdapter(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  pushGateway: nativePushGateway,
  shareSheet: nativeShareSheet,
  tokenStorage: secureTokenStorage,
};
