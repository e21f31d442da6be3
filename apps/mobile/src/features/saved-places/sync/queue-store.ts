import type { BusinessSummary } from '@halal/contracts/businesses';
import type { RejectionCode, SavedPlaceChange } from '@halal/contracts/saved-places';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../../../device/services.ts';

export interface QueuedChange {
  change: SavedPlaceChange;
  /** Lets Saved show a place that the server has not returned yet. */
  business: BusinessSummary;
}

export interface DroppedChange {
  businessName: string;
  code: RejectionCode;
}

export interface QueueState {
  deviceId: string;
  /** Oldest first. Changes are never merged here, so a retry sends exactly what the first try sent. */
  queue: QueuedChange[];
  /** Kept until the user dismisses their notice. */
  droppedChanges: DroppedChange[];
}

/** `newDeviceId` is used only when `storage` holds no queue yet. */
export function createQueueStore(storage: KeyValueStorage, newDeviceId: string): StoreApi<QueueState> {
  return createStore<QueueState>()(
    persist((): QueueState => ({ deviceId: newDeviceId, queue: [], droppedChanges: [] }), {
      name: 'saved-places/queue',
      storage: createJSONStorage(() => storage),
    }),
  );
}
