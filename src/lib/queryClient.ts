import { MutationCache, noop, QueryCache, QueryClient } from '@tanstack/react-query';

import { hasErrorStatus, isClientError } from './apiError';
import { showErrorToast } from './errorMessages';
import { keepFirstPages } from './infiniteData';

const STALE_TIME_MS = 30_000;
const MAX_INACTIVE_PAGES = 3;

const queryCache = new QueryCache({
  onError: (error, query) => {
    // A query without data shows its own error state, as does one whose resource is gone.
    if (query.state.data === undefined || hasErrorStatus(error, 404)) return;
    // A list reports a failed next page in its footer.
    if (query.state.fetchMeta?.fetchMore) return;
    showErrorToast(error, () => {
      void queryClient.refetchQueries({ queryKey: query.queryKey, exact: true });
    });
  },
});

// A list reopens at its top, and would then refetch every page that it had loaded, in series.
queryCache.subscribe(({ type, query }) => {
  if (type !== 'observerRemoved' || query.getObserversCount() > 0) return;
  const data = keepFirstPages(query.state.data, MAX_INACTIVE_PAGES);
  if (data !== query.state.data) query.setState({ data });
});

const mutationCache = new MutationCache({
  onError: (error, variables, _result, mutation) => {
    if (mutation.meta?.isErrorHandled?.(error)) return;
    // A failed retry reaches this handler again, so its rejection needs no further handling.
    showErrorToast(error, () => void mutation.execute(variables).catch(noop));
  },
});

export const queryClient: QueryClient = new QueryClient({
  queryCache,
  mutationCache,
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) => failureCount < 1 && !isClientError(error),
    },
    // A write fails at once when offline, instead of running unexpectedly on reconnection.
    mutations: { networkMode: 'always' },
  },
});
