import type { ApiClient } from '@halal/contracts/client';
import { notifications } from '@mantine/notifications';
import { useState } from 'react';
import { useSWRConfig } from 'swr';
import { getErrorMessage } from './error-messages.ts';
import { getApiClient, useSessionStore } from './session.ts';

const NOTIFICATION_PROPS = { withBorder: true, radius: 'md', closeButtonProps: { 'aria-label': 'Dismiss' } };
const ERROR_DURATION_MS = 10_000;

export interface ActionRunner {
  isRunning: boolean;
  /** Why the last run failed, in the user's words. */
  errorMessage: string | null;
  /** Never rejects: resolves with whether `action` succeeded. */
  run: (action: (client: ApiClient) => Promise<unknown>, successMessage?: string) => Promise<boolean>;
}

/** Runs a request that changes data. With `errorDisplay` set to `inline`, the caller shows `errorMessage`. */
export function useAction(errorDisplay: 'notification' | 'inline' = 'notification'): ActionRunner {
  const { mutate } = useSWRConfig();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const run: ActionRunner['run'] = async (action, successMessage) => {
    const { session } = useSessionStore.getState();
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action(getApiClient());
      if (successMessage) notifications.show({ ...NOTIFICATION_PROPS, message: successMessage, role: 'status' });
      return true;
    } catch (error) {
      const message = getErrorMessage(error);
      setErrorMessage(message);
      if (errorDisplay === 'notification') {
        notifications.show({ ...NOTIFICATION_PROPS, message, color: 'danger', autoClose: ERROR_DURATION_MS });
      }
      return false;
    } finally {
      // A change affects lists, details and queue counts, and a refusal often means that what is shown is stale.
      // After a sign-in or sign-out, the cache that `mutate` belongs to no longer exists.
      if (useSessionStore.getState().session?.token === session?.token) await mutate(() => true);
      setIsRunning(false);
    }
  };

  return { isRunning, errorMessage, run };
}
