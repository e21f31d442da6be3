import { systemClock } from '@halal/domain/time';
import { randomUUID } from 'expo-crypto';
import { alerts } from './native/alerts.ts';
import { appStatus } from './native/app-status.ts';
import { deviceAuthentication } from './native/device-authentication.ts';
import { dialogs } from './native/dialogs.tsx';
import { files } from './native/files.ts';
import { playHaptic } from './native/haptics.ts';
import { links } from './native/links.ts';
import { location } from './native/location.ts';
import { map } from './native/map.tsx';
import { observeIsOnline } from './native/network.ts';
import { scanner } from './native/scanner.tsx';
import { sharing } from './native/sharing.ts';
import { secureStorage, storage } from './native/storage.ts';
import type { Services } from './services.ts';

export function createNativeServices(apiUrl: string): Services {
  sharing.deleteSharedFiles();
  return {
    apiUrl,
    clock: systemClock,
    createUuid: randomUUID,
    isOnline: observeIsOnline(),
    appStatus,
    storage,
    secureStorage,
    location,
    map,
    scanner,
    deviceAuthentication,
    alerts,
    files,
    dialogs,
    sharing,
    links,
    playHaptic,
  };
}
