import type { BusinessSummary } from '@halal/contracts/businesses';
import type { SavedPlace, SyncResult } from '@halal/contracts/saved-places';
import { useStore } from 'zustand';
import { invalidateResources } from '../../data/invalidation.ts';
import { createOncePerOwner, useUserScope, type UserScope } from '../../data/scope.ts';
import { showToast } from '../../ui/toast.tsx';
import { useMemberGate } from '../auth/session.ts';
import { SyncEngine, type PlaceEdit } from './sync/sync-engine.ts';

function reportSyncedBatch(scope: UserScope, { pointsAwarded, rejections }: SyncResult): void {
  invalidateResources(scope, ['rewards']);
  if (rejections.length > 0) showToast(scope.services, "A saved place couldn't be updated.");
  else if (pointsAwarded > 0) showToast(scope.services, `You earned ${pointsAwarded} points for visiting.`);
}

const getSyncEngine = createOncePerOwner(
  (scope: UserScope) =>
    new SyncEngine({
      client: scope.client,
      clock: scope.services.clock,
      createUuid: scope.services.createUuid,
      queueStorage: scope.storage,
      cacheStorage: scope.cacheStorage,
      onBatchSynced: (result) => reportSyncedBatch(scope, result),
    }),
);

/** The guest's engine holds nothing and is never synced. */
export function useSyncEngine(): SyncEngine {
  return getSyncEngine(useUserScope());
}

export function useSavedPlace(businessId: string): SavedPlace | undefined {
  return useStore(useSyncEngine().placesStore, (state) => state.placesById.get(businessId));
}

export function useUnsyncedChangeCount(): number {
  return useStore(useSyncEngine().queueStore, (state) => state.queue.length);
}

/** Returns a function that applies an edit at once and sends it when it can. A guest is led to sign in instead. */
export function useEditPlace(business: BusinessSummary): (edit: PlaceEdit) => void {
  const { services } = useUserScope();
  const engine = useSyncEngine();
  const runAsMember = useMemberGate();
  return (edit) =>
    runAsMember(() => {
      engine.enqueueEdit(business, edit);
      services.playHaptic(edit.visitedAt ? 'success' : 'selection');
      if (services.isOnline.getValue()) void engine.sync();
    });
}
