import type { Adapters } from '@/adapters/AdaptersContext';

import { browserDatePicker } from './browserDatePicker';
import { browserFileAdapter } from './browserFileAdapter';
import { browserShareSheet } from './browserShareSheet';
import { browserTokenStorage } from './browserTokenStorage';
import { fakePushGateway } from './fakePushGateway';
import { BrowserMapView } from './map/BrowserMapView';

export const browserAdapters: Adapters = {
  datePicker: browserDatePicker,
  files: browserFileAdapter,
  map: { isConfigured: true, MapView: BrowserMapView },
  pushGateway: fakePushGateway,
  shareSheet: browserShareSheet,
  tokenStorage: browserTokenStorage,
};
