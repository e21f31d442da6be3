import type { ApiClient } from '@halal/contracts/client';
import { useParams } from 'react-router';
import useSWR, { type SWRConfiguration, type SWRResponse } from 'swr';
import { getApiClient } from './session.ts';

export type Query<Data> = SWRResponse<Data, unknown>;

/** True when `query` has an error and no earlier data to show. */
export function hasFailedToLoad({ data, error }: { data?: unknown; error?: unknown }): boolean {
  return data === undefined && error !== undefined;
}

/** `key` must hold every value that `fetchData` depends on. With a null `key`, nothing is fetched. */
export function useQuery<Data>(
  key: unknown[] | null,
  fetchData: (client: ApiClient) => Promise<Data>,
  options?: SWRConfiguration<Data>,
): Query<Data> {
  return useSWR<Data, unknown>(key, () => fetchData(getApiClient()), options);
}

/** Fetches the record that the route's `:id` names. */
export function useRouteRecord<Data>(
  name: string,
  fetchRecord: (client: ApiClient, id: string) => Promise<Data>,
  options?: SWRConfiguration<Data>,
): Query<Data> {
  const { id = '' } = useParams();
  return useQuery([name, id], (client) => fetchRecord(client, encodeURIComponent(id)), options);
}
