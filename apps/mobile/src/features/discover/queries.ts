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
import { useState } from 'react';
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

/**
 * A superseding query keeps its previous response when a request fails. That suits a changed origin or viewport, but
 * after a change of `criteria` it would show places that the user has filtered out, so the data is dropped.
 */
function useMatchingData<Result extends Query<unknown>>(query: Result, criteria: unknown): Result {
  const criteriaText = JSON.stringify(criteria);
  const [loadedCriteriaText, setLoadedCriteriaText] = useState(criteriaText);
  if (criteriaText === loadedCriteriaText) return query;
  if (query.error) return { ...query, data: undefined };
  if (!query.isLoading) setLoadedCriteriaText(criteriaText);
  return query;
}

export function useViewport(box: BoundingBox): Query<Viewport> {
  const filters = useDiscoverState((state) => state.filters);
  const viewport = useApiQuery(
    [RESOURCE, 'viewport', roundBoundingBoxOutward(box), filters],
    (client, options) => getViewport(client, box, filters, options),
    SUPERSEDING,
  );
  return useMatchingData(viewport, filters);
}

export function useFeed(origin: Origin): Query<Feed> {
  const request = useDirectoryRequest(origin);
  const feed = useApiQuery(
    [RESOURCE, 'feed', request],
    (client, options) => getFeed(client, request, options),
    SUPERSEDING,
  );
  return useMatchingData(feed, [request.filters, request.radiusKm]);
}

/** Pages one of the lists around `origin`, with the current filters and radius. */
export function useDirectoryList<Item>(
  listId: string,
  origin: Origin,
  fetchPage: (client: ApiClient, request: DirectoryRequest, options: RequestOptions) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const request = useDirectoryRequest(origin);
  const list = usePagedQuery(
    [RESOURCE, listId, request],
    (client, options) => fetchPage(client, request, options),
    SUPERSEDING,
  );
  return useMatchingData(list, [request.filters, request.radiusKm]);
}

export function useSearchResults(origin: Origin, query: string): PagedQuery<NearbyBusiness> {
  const request = { ...useDirectoryRequest(origin), radiusKm: undefined, query };
  const results = usePagedQuery(
    [RESOURCE, 'search', request],
    (client, options) => searchBusinesses(client, request, options),
    SUPERSEDING,
  );
  return useMatchingData(results, [request.filters, query]);
}
