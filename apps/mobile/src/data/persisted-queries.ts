import type { UserScope } from './scope.ts';

/** Raise it when a persisted response changes shape; older copies are then ignored. */
const CACHE_VERSION = 1;

/** The first element names the resource, which is what `invalidateResources` takes. */
export type QueryKey = readonly [resource: string, ...parameters: unknown[]];

function getStorageKey(key: QueryKey): string {
  return `query/${CACHE_VERSION}/${JSON.stringify(key)}`;
}

export function readPersistedQuery<Data>(scope: UserScope, key: QueryKey): Data | undefined {
  const text = scope.cacheStorage.getItem(getStorageKey(key));
  return text === null ? undefined : JSON.parse(text);
}

export function persistQuery(scope: UserScope, key: QueryKey, data: unknown): void {
  scope.cacheStorage.setItem(getStorageKey(key), JSON.stringify(data));
}
