import { hasErrorCode, type ApiClient } from '@halal/contracts/client';
import type { Page, RequestOptions } from '@halal/contracts/common';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import useSWR from 'swr';
import useSWRInfinite from 'swr/infinite';
import { useRevalidation } from './invalidation.ts';
import { persistQuery, readPersistedQuery, type QueryKey } from './persisted-queries.ts';
import { useUserScope, type UserScope } from './scope.ts';

export interface QueryOptions<Data> {
  /** Keeps the response (of a list, its first page) on disk, for a start without a connection. */
  isPersisted?: boolean;
  /** For keys that follow typing or panning: aborts the previous request and shows its data until the next arrives. */
  isSuperseding?: boolean;
  /** 0 stops polling. A function must keep its identity between renders. */
  pollIntervalMs?: number | ((data: Data | undefined) => number);
}

export interface Query<Data> {
  /** Undefined until the first response. It stays after a failed refresh. */
  data: Data | undefined;
  error: unknown;
  /** True while the current key has no response yet. */
  isLoading: boolean;
  refresh: () => Promise<unknown>;
}

export interface PagedQuery<Item> extends Query<Item[]> {
  hasNextPage: boolean;
  loadNextPage: () => void;
}

type Fetcher<Data> = (client: ApiClient, options: RequestOptions) => Promise<Data>;

/** Returns a function that makes the signal of the next request, and aborts the request before it. */
function useSignalFactory(isSuperseding: boolean | undefined): () => AbortSignal | undefined {
  const controllerRef = useRef<AbortController>(null);
  return () => {
    if (!isSuperseding) return undefined;
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  };
}

function usePersistedData<Data>(scope: UserScope, key: QueryKey | null, isPersisted: boolean | undefined): Data | undefined {
  const keyText = key && isPersisted ? JSON.stringify(key) : null;
  return useMemo(() => (keyText ? readPersistedQuery<Data>(scope, JSON.parse(keyText)) : undefined), [scope, keyText]);
}

function getVisibleError(error: unknown): unknown {
  return hasErrorCode(error, 'aborted') ? undefined : error;
}

/** Fetches and caches one response for the current user. A null `key` disables the query. */
export function useApiQuery<Data>(key: QueryKey | null, fetchData: Fetcher<Data>, options: QueryOptions<Data> = {}): Query<Data> {
  const scope = useUserScope();
  const createSignal = useSignalFactory(options.isSuperseding);
  const persistedData = usePersistedData<Data>(scope, key, options.isPersisted);

  const { data, error, isLoading, mutate } = useSWR<Data, unknown>(
    key && [scope.userId, ...key],
    async () => {
      const response = await fetchData(scope.client, { signal: createSignal() });
      if (key && options.isPersisted) persistQuery(scope, key, response);
      return response;
    },
    { keepPreviousData: options.isSuperseding, refreshInterval: options.pollIntervalMs },
  );
  const refresh = (): Promise<unknown> => mutate();
  useRevalidation(key?.[0], refresh);

  return { data: data ?? persistedData, error: getVisibleError(error), isLoading, refresh };
}

/** Like `useApiQuery`, for a route that pages by cursor. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>(
  key: QueryKey | null,
  fetchPage: Fetcher<Page<Item>>,
  options: Omit<QueryOptions<Item[]>, 'pollIntervalMs'> = {},
): PagedQuery<Item> {
  const scope = useUserScope();
  const createSignal = useSignalFactory(options.isSuperseding);
  const persistedItems = usePersistedData<Item[]>(scope, key, options.isPersisted);

  const { data: pages, error, isLoading, isValidating, mutate, setSize } = useSWRInfinite<Page<Item>, unknown>(
    (_index: number, previousPage: Page<Item> | null) => {
      if (!key || previousPage?.nextCursor === null) return null;
      return { userId: scope.userId, key, cursor: previousPage?.nextCursor };
    },
    async ({ cursor }: RequestOptions) => {
      const page = await fetchPage(scope.client, { cursor, signal: createSignal() });
      if (key && options.isPersisted && cursor === undefined) persistQuery(scope, key, page.items);
      return page;
    },
    { keepPreviousData: options.isSuperseding, revalidateFirstPage: false, revalidateIfStale: false },
  );
  const refresh = (): Promise<unknown> => mutate();
  useRevalidation(key?.[0], refresh);

  // SWR's own revalidation would return the cached pages of a known key without a request.
  const keyText = JSON.stringify([scope.userId, key]);
  const refreshCachedPages = useEffectEvent(() => {
    if (!isValidating) void refresh();
  });
  useEffect(() => refreshCachedPages(), [keyText]);

  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const hasNextPage = Boolean(pages?.at(-1)?.nextCursor);

  // A list reports its end only once, so a call during a request is repeated when that request ends.
  const isNextPageDeferredRef = useRef(false);
  function loadNextPage(): void {
    isNextPageDeferredRef.current = isValidating;
    if (pages && hasNextPage && !isValidating) void setSize(pages.length + 1);
  }
  const loadDeferredPage = useEffectEvent(() => {
    if (isNextPageDeferredRef.current) loadNextPage();
  });
  useEffect(() => loadDeferredPage(), [isValidating]);

  return { data: items ?? persistedItems, error: getVisibleError(error), isLoading, refresh, hasNextPage, loadNextPage };
}
