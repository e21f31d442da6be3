import type { ApiClient } from '@halal/contracts/client';
import type { Page } from '@halal/contracts/common';
import { useLocation, useSearchParams } from 'react-router';
import type { SWRConfiguration } from 'swr';
import { z } from 'zod';
import { useQuery, type Query } from './use-query.ts';

/** The API pages forward only, so the history entry remembers the cursors that led to this page. */
const historyStateSchema = z.object({ previousCursors: z.array(z.string()) }).catch({ previousCursors: [] });

export interface PagedQuery<Item> {
  query: Query<Page<Item>>;
  /** Undefined on the first page. */
  showPreviousPage?: () => void;
  /** Undefined on the last page. */
  showNextPage?: () => void;
}

/** Fetches the page that the query string's `cursor` names. */
export function usePagedQuery<Item>(
  key: unknown[],
  fetchPage: (client: ApiClient, cursor: string | undefined) => Promise<Page<Item>>,
  options?: SWRConfiguration<Page<Item>>,
): PagedQuery<Item> {
  const [searchParams, setSearchParams] = useSearchParams();
  const { previousCursors } = historyStateSchema.parse(useLocation().state);
  const cursor = searchParams.get('cursor') ?? undefined;
  const query = useQuery([...key, cursor], (client) => fetchPage(client, cursor), options);
  const nextCursor = query.data?.nextCursor;

  function showPage(cursors: string[]): void {
    const nextParams = new URLSearchParams(searchParams);
    const pageCursor = cursors.at(-1);
    if (pageCursor) nextParams.set('cursor', pageCursor);
    else nextParams.delete('cursor');
    setSearchParams(nextParams, { state: { previousCursors: cursors.slice(0, -1) } });
  }

  return {
    query,
    showPreviousPage: cursor ? () => showPage(previousCursors) : undefined,
    showNextPage: nextCursor
      ? () => showPage([...previousCursors, ...(cursor ? [cursor] : []), nextCursor])
      : undefined,
  };
}
