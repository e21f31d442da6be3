import type { BusinessSummary } from '@halal/contracts/businesses';
import { hasErrorCode } from '@halal/contracts/client';
import { getBusinessDetail, type BusinessDetail } from '@halal/contracts/discover';
import { isCertificateExpired } from '@halal/domain/halal-status';
import { DAY_MS, getLocalDate, type LocalDate } from '@halal/domain/time';
import { useMemo } from 'react';
import { useUserScope, type UserScope } from '../../data/scope.ts';
import { useSavedPlace } from './hooks.ts';
import { listPlaces } from './lists.ts';
import type { PlacesById } from './sync/replica.ts';

/** Raise the number when `BusinessDetail` changes shape. */
const KEY_PREFIX = 'saved-places/detail/1/';
const MAX_STORED_DETAIL_COUNT = 50;
const MAX_DETAIL_AGE_MS = DAY_MS;

interface StoredDetail {
  detail: BusinessDetail;
  fetchedAtMs: number;
}

function readStoredDetail({ cacheStorage }: UserScope, businessId: string): StoredDetail | null {
  return JSON.parse(cacheStorage.getItem(KEY_PREFIX + businessId) ?? 'null');
}

function removeOtherDetails({ cacheStorage }: UserScope, businessIds: string[]): void {
  const retainedKeys = new Set(businessIds.map((businessId) => KEY_PREFIX + businessId));
  for (const key of cacheStorage.listKeys()) {
    if (key.startsWith(KEY_PREFIX) && !retainedKeys.has(key)) cacheStorage.removeItem(key);
  }
}

/** Stores the details of the most recently saved places, one request at a time, until `signal` aborts. */
export async function prefetchDetails(scope: UserScope, placesById: PlacesById, signal: AbortSignal): Promise<void> {
  const businessIds = listPlaces(placesById, ['favorites', 'visited', 'reacted'])
    .filter((place) => place.business.isAvailable)
    .slice(0, MAX_STORED_DETAIL_COUNT)
    .map((place) => place.businessId);
  removeOtherDetails(scope, businessIds);

  const nowMs = scope.services.clock.now().getTime();
  for (const businessId of businessIds) {
    if (signal.aborted) return;
    const stored = readStoredDetail(scope, businessId);
    if (stored && Math.abs(nowMs - stored.fetchedAtMs) < MAX_DETAIL_AGE_MS) continue;
    try {
      const fetched: StoredDetail = { detail: await getBusinessDetail(scope.client, businessId), fetchedAtMs: nowMs };
      scope.cacheStorage.setItem(KEY_PREFIX + businessId, JSON.stringify(fetched));
    } catch (error) {
      // The place still opens from its summary, and the next prefetch tries again.
      if (!hasErrorCode(error, 'not_found')) return;
    }
  }
}

function createDetailFromSummary(business: BusinessSummary): BusinessDetail {
  return {
    ...business,
    photos: business.coverPhoto ? [business.coverPhoto] : [],
    menuScope: null,
    servesAlcohol: null,
    isHandSlaughtered: null,
    hasPrayerSpace: null,
    certifier: null,
    certificateNumber: null,
    certificateExpiresOn: null,
    checkedOn: null,
    phone: null,
    website: null,
    sourceAttribution: null,
    // Unknown; false would invite the user to claim a listing that may have an owner.
    hasOwner: true,
    deals: [],
    acceptsPayments: false,
  };
}

/** A deal or a certificate can expire while the phone is offline. */
function applyExpiryDates(detail: BusinessDetail, today: LocalDate): BusinessDetail {
  const current = { ...detail, deals: detail.deals.filter((deal) => deal.endsOn >= today) };
  const hasExpired = detail.halalStatus === 'certified' && isCertificateExpired(detail.certificateExpiresOn, today);
  return hasExpired ? { ...current, halalStatus: 'declared', isCertificateExpired: true } : current;
}

/** Returns what the phone holds about a saved business: its stored detail, or else its summary. */
export function useOfflineDetail(businessId: string): BusinessDetail | undefined {
  const scope = useUserScope();
  const business = useSavedPlace(businessId)?.business;
  return useMemo(() => {
    if (!business) return undefined;
    const stored = business.isAvailable ? readStoredDetail(scope, business.id) : null;
    if (!stored) return createDetailFromSummary(business);
    return applyExpiryDates(stored.detail, getLocalDate(scope.services.clock.now(), business.timeZone));
  }, [scope, business]);
}
