import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { hasErrorStatus } from '@/lib/apiError';

import { ErrorState } from './ErrorState';
import { NotFoundState } from './NotFoundState';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'error' | 'isPaused'> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  skeleton: ReactNode;
  notFoundState?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, error, offline or not-found state. */
export function QueryView<Data>({
  query,
  skeleton,
  notFoundState = <NotFoundState />,
  children,
}: QueryViewProps<Data>) {
  if (hasErrorStatus(query.error, 404)) return notFoundState;
  if (query.data !== undefined) return children(query.data);
  if (query.error || query.isPaused)
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return skeleton;
}
