import { SECOND_MS } from '@halal/domain/time';
import { useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { invalidateResources } from '../../data/invalidation.ts';
import { useUserScope } from '../../data/scope.ts';
import { useAppStatus } from '../../device/hooks.ts';
import { useIsAppCovered } from '../lock/use-lock-cover.ts';
import { showAlerts, SUMMARY_ALERT_ID } from './alerts.ts';
import { takeNewNotifications } from './new-notifications.ts';
import { markRead, useLatestNotifications } from './queries.ts';
import { openSubjectPath, SUBJECTS } from './subjects.ts';

const POLL_INTERVAL_MS = 20 * SECOND_MS;

/** Alerts each new notification once, and refreshes what it is about. Arrivals wait while the app is locked. */
function useArrivals(): void {
  const scope = useUserScope();
  const isCovered = useIsAppCovered();
  const firstPage = useLatestNotifications(POLL_INTERVAL_MS).data?.items;

  useEffect(() => {
    if (!firstPage || isCovered) return;
    const arrivals = takeNewNotifications(scope.cacheStorage, firstPage);
    if (arrivals.length === 0) return;
    invalidateResources(scope, ['notifications', ...arrivals.flatMap(({ type }) => SUBJECTS[type].resources)]);
    void showAlerts(scope.services, arrivals);
  }, [scope, firstPage, isCovered]);
}

function useAlertTaps(): void {
  // The imported `router` throws during the first render, which is when the tap that launched the app arrives.
  const router = useRouter();
  const scope = useUserScope();
  useEffect(
    () =>
      scope.services.alerts.subscribeToTaps(({ id, path }) => {
        openSubjectPath(router, path);
        if (id !== SUMMARY_ALERT_ID) void markRead(scope, id);
      }),
    [scope, router],
  );
}

/** The system's notification list is outside the lock, and outlives a sign-out. */
function useAlertDismissal(): void {
  const { alerts } = useUserScope().services;
  const isCovered = useIsAppCovered();
  const isInBackground = useAppStatus() === 'background';

  useEffect(() => {
    if (isCovered && isInBackground) void alerts.dismissAllAlerts();
  }, [alerts, isCovered, isInBackground]);
  useEffect(() => () => void alerts.dismissAllAlerts(), [alerts]);
}

/** Mounted for as long as a member is signed in. */
export function NotificationPoller(): ReactNode {
  useArrivals();
  useAlertTaps();
  useAlertDismissal();
  return null;
}
