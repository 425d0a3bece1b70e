import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { isInfiniteData, keepFirstPages } from './infiniteData';

export const PERSISTED_QUERY_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

// Android's AsyncStorage holds about 2 MB in one entry.
const MAX_PERSISTED_FEEDS = 4;
const MAX_PERSISTED_PAGES = 3;

function keepRecentFeeds(client: PersistedClient): PersistedClient {
  const { queries } = client.clientState;
  const oldFeeds = queries
    .filter((query) => isInfiniteData(query.state.data))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_PERSISTED_FEEDS);
  return {
    ...client,
    clientState: { mutations: [], queries: queries.filter((query) => !oldFeeds.includes(query)) },
  };
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'laqta.queries',
    serialize: (client) => JSON.stringify(keepRecentFeeds(client)),
  }),
  maxAge: PERSISTED_QUERY_MAX_AGE_MS,
  // An update may read fields that the previous version did not store.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) =>
      query.meta?.isPersisted === true && query.state.data !== undefined,
    serializeData: (data) => keepFirstPages(data, MAX_PERSISTED_PAGES),
  },
};
