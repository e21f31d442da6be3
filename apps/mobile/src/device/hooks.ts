import { MINUTE_MS } from '@halal/domain/time';
import { useEffect, useEffectEvent, useMemo, useSyncExternalStore } from 'react';
import { useServices, type AppStatus } from './services.ts';

export function useIsOnline(): boolean {
  const { isOnline } = useServices();
  return useSyncExternalStore(isOnline.subscribe, isOnline.getValue);
}

export function useAppStatus(): AppStatus {
  const { appStatus } = useServices();
  return useSyncExternalStore(appStatus.subscribe, appStatus.getValue);
}

/** Calls `onResume` when the app returns to the foreground or regains its connection. */
export function useResumeEffect(onResume: () => void): void {
  const { appStatus, isOnline } = useServices();
  const handleResume = useEffectEvent(onResume);

  useEffect(() => {
    const checkIsReady = (): boolean => appStatus.getValue() === 'active' && isOnline.getValue();
    let wasReady = checkIsReady();
    function handleChange(): void {
      const isReady = checkIsReady();
      if (isReady && !wasReady) handleResume();
      wasReady = isReady;
    }
    const unsubscribeFromStatus = appStatus.subscribe(handleChange);
    const unsubscribeFromNetwork = isOnline.subscribe(handleChange);
    return () => {
      unsubscribeFromStatus();
      unsubscribeFromNetwork();
    };
  }, [appStatus, isOnline]);
}

function subscribeToMinutes(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE_MS);
  return () => clearInterval(timer);
}

/** Returns the current minute, and re-renders once a minute. */
export function useCurrentMinute(): Date {
  const { clock } = useServices();
  const minute = useSyncExternalStore(subscribeToMinutes, () => Math.floor(clock.now().getTime() / MINUTE_MS));
  return useMemo(() => new Date(minute * MINUTE_MS), [minute]);
}
