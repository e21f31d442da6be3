import { useEffect, useEffectEvent } from 'react';
import { useResumeEffect } from '../device/hooks.ts';
import { createOncePerOwner, useUserScope, type UserScope } from './scope.ts';

type InvalidationListener = (resources: string[]) => void;

// SWR's global `mutate` skips infinite queries, so each mounted query listens for itself.
const getListeners = createOncePerOwner((_scope: UserScope) => new Set<InvalidationListener>());

/** Refetches every mounted query of `resources`. Other queries refetch when they mount. */
export function invalidateResources(scope: UserScope, resources: string[]): void {
  for (const listener of getListeners(scope)) listener(resources);
}

/** Calls `revalidate` when `resource` is invalidated, and when the app resumes. */
export function useRevalidation(resource: string | undefined, revalidate: () => Promise<unknown>): void {
  const scope = useUserScope();
  const handleInvalidation = useEffectEvent((resources: string[]) => {
    if (resource !== undefined && resources.includes(resource)) void revalidate();
  });

  useResumeEffect(() => void revalidate());
  useEffect(() => {
    const listener: InvalidationListener = (resources) => handleInvalidation(resources);
    getListeners(scope).add(listener);
    return () => void getListeners(scope).delete(listener);
  }, [scope]);
}
