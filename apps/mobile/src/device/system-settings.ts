import { useEffect, useState } from 'react';
import { useAppStatus } from './hooks.ts';
import type { PermissionService, PermissionStatus } from './services.ts';

/**
 * Reads something that the user can change in the system settings, on mount and on each return to the app. The value
 * is undefined until the first read. `readValue` must keep its identity between renders.
 */
export function useSystemSetting<Value>(readValue: () => Promise<Value>): [Value | undefined, (value: Value) => void] {
  const [value, setValue] = useState<Value>();
  const isAppActive = useAppStatus() === 'active';

  useEffect(() => {
    if (isAppActive) void readValue().then(setValue);
  }, [readValue, isAppActive]);

  return [value, setValue];
}

interface Permission {
  status: PermissionStatus | undefined;
  request: () => Promise<void>;
}

export function usePermission(service: PermissionService): Permission {
  const [status, setStatus] = useSystemSetting(service.getPermission);
  return { status, request: async () => setStatus(await service.requestPermission()) };
}
