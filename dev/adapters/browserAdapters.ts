import type { Adapters } from '@/adapters/AdaptersContext';

import { browserDatePicker } from './browserDatePicker';
import { browserFileAdapter } from './browserFileAdapter';
import { browserTokenStorage } from './browserTokenStorage';
import { BrowserMapView } from './map/BrowserMapView';

export const browserAdapters: Adapters = {
  datePicker: browserDatePicker,
  files: browserFileAdapter,
  map: { isConfigured: true, MapView: BrowserMapView },
  tokenStorage: browserTokenStorage,
};
