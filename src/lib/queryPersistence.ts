import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

export const PERSISTED_QUERY_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

// Android's AsyncStorage holds about 2 MB in one entry.
const MAX_PERSISTED_FEEDS = 4;
const MAX_PERSISTED_PAGES = 3;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function keepFirstPages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGES),
  };
}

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
  dehydrateOptions: {
    shouldDehydrateQuery: (query) =>
      query.meta?.isPersisted === true && query.state.data !== undefined,
    serializeData: keepFirstPages,
  },
};
