import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { persistOptions } from '../queryPersistence';

const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
const buildFeed = (pages) => ({ pages, pageParams: pages });

async function saveAndRestore(queries) {
  const savedClient = createClient();
  for (const [index, { queryKey, data, isPersisted = true }] of queries.entries()) {
    await savedClient.prefetchQuery({ queryKey, queryFn: () => data, meta: { isPersisted } });
    savedClient.setQueryData(queryKey, data, { updatedAt: index + 1 });
  }
  await persistQueryClientSave({ ...persistOptions, queryClient: savedClient });

  const restoredClient = createClient();
  await persistQueryClientRestore({ ...persistOptions, queryClient: restoredClient });
  return restoredClient;
}

it('leaves out a query that is not marked as persisted', async () => {
  const client = await saveAndRestore([
    { queryKey: ['conversations'], data: [], isPersisted: false },
  ]);

  expect(client.getQueryData(['conversations'])).toBeUndefined();
});

it('keeps the first three pages of a feed', async () => {
  const client = await saveAndRestore([{ queryKey: ['feed'], data: buildFeed([1, 2, 3, 4, 5]) }]);

  expect(client.getQueryData(['feed'])).toEqual(buildFeed([1, 2, 3]));
});

it('keeps the four most recent feeds', async () => {
  const client = await saveAndRestore(
    [1, 2, 3, 4, 5].map((id) => ({ queryKey: [id], data: buildFeed([id]) })),
  );

  expect(client.getQueriesData({}).map(([[id]]) => id)).toEqual([2, 3, 4, 5]);
});
