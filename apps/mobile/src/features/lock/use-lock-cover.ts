import { useUserScope } from '../../data/scope.ts';
import { useLockState } from './lock-store.ts';

/** Whether the lock is on and has something to protect: a guest has no private content. */
export function useIsLockArmed(): boolean {
  const { isEnabled } = useLockState();
  const { userId } = useUserScope();
  return isEnabled && userId !== null;
}

/** While this is true, nothing may present itself above the app's screens: no alert, dialog or modal. */
export function useIsAppCovered(): boolean {
  const { status, isAppActive } = useLockState();
  return useIsLockArmed() && (status !== 'unlocked' || !isAppActive);
}
