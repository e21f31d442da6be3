import { businessSummarySchema, type BusinessSummary } from '@halal/contracts/businesses';
import type { ApiClient } from '@halal/contracts/client';
import {
  getSavedPlacesDelta,
  syncSavedPlaces,
  type SavedPlaceChange,
  type SavedPlacesDelta,
  type SyncResult,
} from '@halal/contracts/saved-places';
import { HOUR_MS, type Clock } from '@halal/domain/time';
import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../../../device/services.ts';
import { applyQueue } from './optimistic-places.ts';
import { createQueueStore, type QueueState } from './queue-store.ts';
import {
  mergePlaces,
  readReplica,
  updateAvailability,
  writeReplica,
  type PlacesById,
  type Replica,
} from './replica.ts';

/** Well under the server's limits of 500 changes and 100 kB, so that a batch also passes a slow connection. */
const BATCH_SIZE = 100;

/** A delta omits edits to the businesses themselves, so all places are downloaded again at this age. */
const MAX_SUMMARY_AGE_MS = 12 * HOUR_MS;

export type PlaceEdit = Pick<SavedPlaceChange, 'favorite' | 'reacted' | 'visitedAt'>;

export interface SyncDependencies {
  client: ApiClient;
  clock: Clock;
  createUuid: () => string;
  queueStorage: KeyValueStorage;
  cacheStorage: KeyValueStorage;
  onBatchSynced: (result: SyncResult) => void;
}

export interface PlacesState {
  /** Includes the unsent changes. */
  placesById: PlacesById;
  hasDownloaded: boolean;
  /** Why the last sync failed, or undefined. */
  error: unknown;
}

/** Keeps one user's saved places on this device in step with the server. */
export class SyncEngine {
  readonly queueStore: StoreApi<QueueState>;
  readonly placesStore: StoreApi<PlacesState>;

  private readonly dependencies: SyncDependencies;
  private replica: Replica;
  private lastSync = Promise.resolve();
  private isSyncWaiting = false;
  private isRefreshRequested = false;

  constructor(dependencies: SyncDependencies) {
    this.dependencies = dependencies;
    this.replica = readReplica(dependencies.cacheStorage);
    this.queueStore = createQueueStore(dependencies.queueStorage, dependencies.createUuid());
    this.placesStore = createStore<PlacesState>(() => ({ ...this.computeVisibleState(), error: undefined }));
    this.queueStore.subscribe(() => this.placesStore.setState(this.computeVisibleState()));
  }

  /** Stores the edit and shows it at once. `sync` sends it. */
  enqueueEdit(business: BusinessSummary, edit: PlaceEdit): void {
    const { clock, createUuid } = this.dependencies;
    const change = { id: createUuid(), businessId: business.id, updatedAt: clock.now().toISOString(), ...edit };
    // Parsing drops the fields of a detail or search result, such as the distance from the user.
    const queuedChange = { change, business: businessSummarySchema.parse(business) };
    this.queueStore.setState(({ queue }) => ({ queue: [...queue, queuedChange] }));
  }

  dismissDroppedChanges(): void {
    this.queueStore.setState({ droppedChanges: [] });
  }

  /**
   * Sends the queue, then downloads other devices' changes. Syncs run one at a time, which keeps the changes in
   * order, and calls made during one share the next. Never rejects: a failure is `error` in `placesStore`.
   */
  sync(): Promise<void> {
    if (!this.isSyncWaiting) {
      this.isSyncWaiting = true;
      this.lastSync = this.lastSync.then(() => this.runSync());
    }
    return this.lastSync;
  }

  /** Like `sync`, and downloads every place again. */
  refresh(): Promise<void> {
    this.isRefreshRequested = true;
    return this.sync();
  }

  private async runSync(): Promise<void> {
    this.isSyncWaiting = false;
    try {
      while (this.queueStore.getState().queue.length > 0) await this.sendBatch();
      await this.downloadChanges();
      this.placesStore.setState({ error: undefined });
    } catch (error) {
      this.placesStore.setState({ error });
    }
  }

  private async sendBatch(): Promise<void> {
    const { client, clock, onBatchSynced } = this.dependencies;
    const { deviceId, queue } = this.queueStore.getState();
    const batch = queue.slice(0, BATCH_SIZE);
    const changes = batch.map(({ change }) => change);
    const result = await syncSavedPlaces(client, { deviceId, deviceTime: clock.now().toISOString(), changes });

    const droppedChanges = batch.flatMap(({ business }, index) => {
      const rejection = result.rejections.find((candidate) => candidate.index === index);
      return rejection ? [{ businessName: business.name, code: rejection.code }] : [];
    });
    this.setReplica({ ...this.replica, placesById: mergePlaces(this.replica.placesById, result.items) });
    // Edits made during the request were appended, so the batch is still the start of the queue.
    this.queueStore.setState((state) => ({
      queue: state.queue.slice(batch.length),
      droppedChanges: [...state.droppedChanges, ...droppedChanges],
    }));
    onBatchSynced(result);
  }

  private async downloadChanges(): Promise<void> {
    const { client, clock } = this.dependencies;
    const nowMs = clock.now().getTime();
    const { cursor } = this.replica;
    const isIncremental =
      cursor !== null && !this.isRefreshRequested && Math.abs(nowMs - cursor.refreshedAtMs) < MAX_SUMMARY_AGE_MS;
    this.isRefreshRequested = false;

    let placesById: PlacesById = isIncremental ? this.replica.placesById : new Map();
    let version = isIncremental ? cursor.version : 0;
    let delta: SavedPlacesDelta;
    do {
      delta = await getSavedPlacesDelta(client, version);
      placesById = mergePlaces(placesById, delta.items);
      version = delta.version;
    } while (delta.hasMore);

    placesById = updateAvailability(placesById, delta.unavailableBusinessIds);
    this.setReplica({ placesById, cursor: { version, refreshedAtMs: isIncremental ? cursor.refreshedAtMs : nowMs } });
    this.placesStore.setState(this.computeVisibleState());
  }

  private setReplica(replica: Replica): void {
    writeReplica(this.dependencies.cacheStorage, this.replica, replica);
    this.replica = replica;
  }

  private computeVisibleState(): Omit<PlacesState, 'error'> {
    return {
      placesById: applyQueue(this.replica.placesById, this.queueStore.getState().queue),
      hasDownloaded: this.replica.cursor !== null,
    };
  }
}
