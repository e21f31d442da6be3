import { ApiError } from '@halal/contracts/client';
import { useMemo, type ReactNode } from 'react';
import { SWRConfig, type SWRConfiguration } from 'swr';
import { useServices } from '../device/services.ts';

/** SWR suspends polling from an error until a retry succeeds. This limits the delay between retries to 25 s. */
const MAX_BACKOFF_EXPONENT = 2;

function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (['network_error', 'rate_limited'].includes(error.code) || error.status >= 500);
}

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { appStatus, isOnline } = useServices();
  const configuration = useMemo<SWRConfiguration>(
    () => ({
      provider: () => new Map(),
      isVisible: () => appStatus.getValue() === 'active',
      isOnline: isOnline.getValue,
      // `useRevalidation` covers both, for infinite queries too.
      revalidateOnFocus: false,
      revalidateOnReconnect: false,
      dedupingInterval: 0,
      shouldRetryOnError: (error) => isTransientError(error) && isOnline.getValue(),
      onErrorRetry: (error, key, config, revalidate, options) =>
        SWRConfig.defaultValue.onErrorRetry(error, key, config, revalidate, {
          ...options,
          retryCount: Math.min(options.retryCount, MAX_BACKOFF_EXPONENT),
        }),
    }),
    [appStatus, isOnline],
  );
  return <SWRConfig value={configuration}>{children}</SWRConfig>;
}
