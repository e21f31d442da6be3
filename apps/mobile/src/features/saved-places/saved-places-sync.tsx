import { SECOND_MS } from '@halal/domain/time';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useUserScope } from '../../data/scope.ts';
import { useAppStatus, useIsOnline } from '../../device/hooks.ts';
import { useSyncEngine } from './hooks.ts';
import { prefetchDetails } from './offline-details.ts';

const RETRY_DELAY_MS = 30 * SECOND_MS;

/** Syncs on launch, sign-in, foreground and reconnect, and retries after a failure. Renders nothing. */
export function SavedPlacesSync(): ReactNode {
  const scope = useUserScope();
  const engine = useSyncEngine();
  const { placesById, error } = useStore(engine.placesStore);
  const isOnline = useIsOnline();
  const isActive = useAppStatus() === 'active';
  const canSync = isOnline && isActive;

  useEffect(() => {
    if (canSync) void engine.sync();
  }, [canSync, engine]);

  useEffect(() => {
    if (!canSync || error === undefined) return undefined;
    const timer = setTimeout(() => void engine.sync(), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canSync, engine, error]);

  useEffect(() => {
    if (!canSync) return undefined;
    const controller = new AbortController();
    void prefetchDetails(scope, placesById, controller.signal);
    return () => controller.abort();
  }, [canSync, scope, placesById]);

  return null;
}
