import { revokeAllSessions } from '@halal/contracts/auth';
import { useUserScope } from '../../data/scope.ts';
import { formatQuantity } from '../../ui/format.ts';
import { getDraftStore } from '../applications/draft-store.ts';
import { signOut } from '../auth/session.ts';
import { useUnsyncedChangeCount } from '../saved-places/hooks.ts';
import { hasUnacknowledgedAttempt } from '../transactions/attempts.ts';

interface SignOutActions {
  signOutOfThisDevice: () => Promise<void>;
  /** Rejects, and stays signed in, when the server cannot be told: the other devices would still have access. */
  signOutOfAllDevices: () => Promise<void>;
}

/** Both actions ask first when they would discard unsynced changes, a draft or the record of an unfinished payment. */
export function useSignOut(): SignOutActions {
  const scope = useUserScope();
  const { dialogs } = scope.services;
  const changeCount = useUnsyncedChangeCount();

  async function confirmUnsyncedLoss(): Promise<boolean> {
    if (changeCount === 0) return true;
    return dialogs.confirm({
      title: 'Sign out before syncing?',
      message: `${formatQuantity(changeCount, 'change')} to your saved places will be lost. To keep everything, reconnect first.`,
      confirmLabel: 'Sign out anyway',
      isDestructive: true,
    });
  }

  async function confirmUnfinishedPayment(): Promise<boolean> {
    if (!hasUnacknowledgedAttempt(scope)) return true;
    return dialogs.confirm({
      title: 'A payment may still be processing',
      message: "Signing out doesn't cancel it. Look in Transactions before you pay again.",
      confirmLabel: 'Sign out anyway',
      isDestructive: true,
    });
  }

  async function confirmDraftLoss(): Promise<boolean> {
    if (getDraftStore(scope).getState().draft === null) return true;
    return dialogs.confirm({
      title: 'Discard your application?',
      message: "The application that you've started is saved only on this phone, and signing out erases it.",
      confirmLabel: 'Sign out anyway',
      isDestructive: true,
    });
  }

  async function confirmDataLoss(): Promise<boolean> {
    return (await confirmUnfinishedPayment()) && (await confirmUnsyncedLoss()) && confirmDraftLoss();
  }

  return {
    async signOutOfThisDevice() {
      if (await confirmDataLoss()) signOut(scope);
    },
    async signOutOfAllDevices() {
      const isConfirmed = await dialogs.confirm({
        title: 'Sign out of all devices?',
        message: "You'll need a new e-mail code on each of them, including this one.",
        confirmLabel: 'Sign out',
        isDestructive: true,
      });
      if (!isConfirmed || !(await confirmDataLoss())) return;
      await revokeAllSessions(scope.client);
      signOut(scope);
    },
  };
}
