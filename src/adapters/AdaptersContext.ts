import { createContext, useContext } from 'react';

import type { DatePickerAdapter } from './date-picker/DatePickerAdapter';
import type { FileAdapter } from './files/FileAdapter';
import type { MapAdapter } from './map/MapAdapter';
import type { PushGateway } from './push-gateway/PushGateway';
import type { ShareSheet } from './share-sheet/ShareSheet';
import type { TokenStorage } from './token-storage/TokenStorage';

/** The phone-only modules, as the entry point provides them. */
export interface Adapters {
  datePicker: DatePickerAdapter;
  files: FileAdapter;
  map: MapAdapter;
  pushGateway: PushGateway;
  shareSheet: ShareSheet;
  tokenStorage: TokenStorage;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AdaptersContext');
  return adapters;
}
