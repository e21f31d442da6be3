import { ApiError } from '@halal/contracts/client';
import { useMemo, type ReactNode } from 'react';
import { SWRConfig, type SWRConfiguration } from 'swr';
import { useServices } from '../device/services.ts';

function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'network_error' || error.status >= 500);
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
      shouldRetryOnError: isTransientError,
    }),
    [appStatus, isOnline],
  );
  return <SWRConfig value={configuration}>{children}</SWRConfig>;
}
