import { InfiniteQueryObserver } from '@tanstack/react-query';

import { createCursorOptions, refetchFirstPage } from '../pagination';
import { queryClient } from '../queryClient';

async function observeList(queryKey, pageCount) {
  const fetchPage = jest.fn(async (cursor = '') => ({ results: [], nextCursor: `${cursor}+` }));
  const options = { queryKey, staleTime: Infinity, ...createCursorOptions(fetchPage) };
  await queryClient.fetchInfiniteQuery({ ...options, pages: pageCount });
  fetchPage.mockClear();
  const observer = new InfiniteQueryObserver(queryClient, options);
  return { fetchPage, observer, unsubscribe: observer.subscribe(() => {}) };
}

it('requests one page to refresh a list of ten', async () => {
  const { fetchPage, observer } = await observeList(['list'], 10);

  await refetchFirstPage(observer.getCurrentResult());

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

it('keeps the pages of other lists on a refresh', async () => {
  await observeList(['other'], 10);
  const { observer } = await observeList(['list'], 10);

  await refetchFirstPage(observer.getCurrentResult());

  expect(queryClient.getQueryData(['other']).pages).toHaveLength(10);
});

it('keeps three pages of a list that is no longer shown', async () => {
  const { unsubscribe } = await observeList(['list'], 10);

  unsubscribe();

  expect(queryClient.getQueryData(['list']).pages).toHaveLength(3);
});
