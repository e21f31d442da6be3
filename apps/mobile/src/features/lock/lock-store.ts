import { SECOND_MS } from '@halal/domain/time';
import { createStore, useStore } from 'zustand';
import { createOncePerOwner } from '../../data/scope.ts';
import { useServices, type Services } from '../../device/services.ts';

const BACKGROUND_TIMEOUT_MS = 60 * SECOND_MS;

/** In secure storage, like the token: the iOS keychain survives a reinstall, which must not remove only the lock. */
const ENABLED_KEY = 'app-lock-enabled';

/** Only `locked` prompts by itself, so the app-status changes that a prompt causes cannot start another. */
type LockStatus = 'unlocked' | 'locked' | 'authenticating' | 'failed';

interface LockState {
  isEnabled: boolean;
  status: LockStatus;
  /** Changes together with `status`, so that no frame shows content between a return and the lock. */
  isAppActive: boolean;
  backgroundedAtMs: number | null;
}

const getLockStore = createOncePerOwner((services: Services) => {
  const isEnabled = services.secureStorage.getItem(ENABLED_KEY) === 'true';
  return createStore<LockState>(() => ({
    isEnabled,
    status: isEnabled ? 'locked' : 'unlocked',
    isAppActive: services.appStatus.getValue() === 'active',
    backgroundedAtMs: null,
  }));
});

export function useLockState(): LockState {
  return useStore(getLockStore(useServices()));
}

function hasTimedOut(backgroundedAtMs: number | null, nowMs: number): boolean {
  if (backgroundedAtMs === null) return false;
  const elapsedMs = nowMs - backgroundedAtMs;
  // A negative duration means that the clock was set back.
  return elapsedMs > BACKGROUND_TIMEOUT_MS || elapsedMs < 0;
}

export function handleAppStatusChange(services: Services): void {
  const appStatus = services.appStatus.getValue();
  const nowMs = services.clock.now().getTime();

  getLockStore(services).setState(({ isEnabled, status, backgroundedAtMs }) => {
    if (appStatus === 'inactive') return { isAppActive: false };
    if (appStatus === 'background') return { isAppActive: false, backgroundedAtMs: backgroundedAtMs ?? nowMs };

    const shouldLock = isEnabled && status !== 'authenticating' && hasTimedOut(backgroundedAtMs, nowMs);
    return { isAppActive: true, backgroundedAtMs: null, status: shouldLock ? 'locked' : status };
  });
}

/** Unlocks without a prompt. */
export function releaseLock(services: Services): void {
  // The timeout restarts, since Android's passcode screen sends the app to the background for any length of time.
  const isInBackground = services.appStatus.getValue() === 'background';
  const backgroundedAtMs = isInBackground ? services.clock.now().getTime() : null;
  getLockStore(services).setState({ status: 'unlocked', backgroundedAtMs });
}

function storeIsEnabled(services: Services, isEnabled: boolean): void {
  services.secureStorage.setItem(ENABLED_KEY, String(isEnabled));
  getLockStore(services).setState({ isEnabled });
  releaseLock(services);
}

export async function requestUnlock(services: Services): Promise<void> {
  const store = getLockStore(services);
  if (store.getState().status === 'authenticating') return;
  store.setState({ status: 'authenticating' });

  const { authenticate, hasPasscode } = services.deviceAuthentication;
  if (await authenticate('Unlock Halal Directory')) {
    releaseLock(services);
  } else if (await hasPasscode()) {
    store.setState({ status: 'failed' });
  } else {
    // Removing the passcode takes the passcode, and no prompt can succeed without one.
    storeIsEnabled(services, false);
  }
}

/** Changes the setting only if the device's owner confirms. */
export async function requestLockChange(services: Services, isEnabled: boolean): Promise<void> {
  const promptMessage = isEnabled ? 'Turn on the app lock' : 'Turn off the app lock';
  if (await services.deviceAuthentication.authenticate(promptMessage)) storeIsEnabled(services, isEnabled);
}
