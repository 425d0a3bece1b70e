import type { InfiniteData } from '@tanstack/react-query';

export function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Drops the pages of an infinite query after `pageCount`. Other data is returned unchanged. */
export function keepFirstPages(data: unknown, pageCount: number): unknown {
  if (!isInfiniteData(data) || data.pages.length <= pageCount) return data;
  return { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) };
}
