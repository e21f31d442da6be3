import type { ApiClient } from '@halal/contracts/client';
import type { Page, RequestOptions } from '@halal/contracts/common';
import {
  getFeed,
  getViewport,
  searchBusinesses,
  type DirectoryRequest,
  type Feed,
  type NearbyBusiness,
  type Viewport,
} from '@halal/contracts/discover';
import { roundBoundingBoxOutward, type BoundingBox } from '@halal/domain/distance';
import { useApiQuery, usePagedQuery, type PagedQuery, type Query } from '../../data/queries.ts';
import type { Origin } from './origin.ts';
import { useDiscoverState } from './store.ts';

const RESOURCE = 'discover';
const SUPERSEDING = { isSuperseding: true };

function useDirectoryRequest({ lat, lng }: Origin): DirectoryRequest {
  const filters = useDiscoverState((state) => state.filters);
  const radiusKm = useDiscoverState((state) => state.radiusKm);
  return { origin: { lat, lng }, filters, radiusKm };
}

export function useViewport(box: BoundingBox): Query<Viewport> {
  const filters = useDiscoverState((state) => state.filters);
  return useApiQuery(
    [RESOURCE, 'viewport', roundBoundingBoxOutward(box), filters],
    (client, options) => getViewport(client, box, filters, options),
    SUPERSEDING,
  );
}

export function useFeed(origin: Origin): Query<Feed> {
  const request = useDirectoryRequest(origin);
  return useApiQuery([RESOURCE, 'feed', request], (client, options) => getFeed(client, request, options), SUPERSEDING);
}

/** Pages one of the lists around `origin`, with the current filters and radius. */
export function useDirectoryList<Item>(
  listId: string,
  origin: Origin,
  fetchPage: (client: ApiClient, request: DirectoryRequest, options: RequestOptions) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const request = useDirectoryRequest(origin);
  return usePagedQuery(
    [RESOURCE, listId, request],
    (client, options) => fetchPage(client, request, options),
    SUPERSEDING,
  );
}

export function useSearchResults(origin: Origin, query: string): PagedQuery<NearbyBusiness> {
  const request = { ...useDirectoryRequest(origin), radiusKm: undefined, query };
  return usePagedQuery(
    [RESOURCE, 'search', request],
    (client, options) => searchBusinesses(client, request, options),
    SUPERSEDING,
  );
}
