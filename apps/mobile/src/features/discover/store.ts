import { DEFAULT_RADIUS_KM, type DirectoryFilters } from '@halal/contracts/discover';
import type { City } from '@halal/contracts/places';
import type { Coordinates } from '@halal/domain/distance';
import { createStore, useStore } from 'zustand';
import { createOncePerOwner } from '../../data/scope.ts';
import { useServices, type Services } from '../../device/services.ts';
import { getCityStore } from '../places/city-store.ts';

/** `unavailable` means that the permission is granted but the phone has no fix. */
export type LocationStatus = 'pending' | 'available' | 'denied' | 'blocked' | 'unavailable';

interface DiscoverState {
  view: 'map' | 'list';
  hasMapFailed: boolean;
  filters: DirectoryFilters;
  radiusKm: number;
  locationStatus: LocationStatus;
  position: Coordinates | null;
  /** True when the user picked a city although the position is known. */
  isCityPreferred: boolean;
  setView: (view: 'map' | 'list') => void;
  setMapFailed: (hasMapFailed: boolean) => void;
  setFilters: (changes: DirectoryFilters) => void;
  setRadius: (radiusKm: number) => void;
  clearFilters: () => void;
  pickCity: (city: City) => void;
}

/** Not persisted: the position is never written to disk. */
export const getDiscoverStore = createOncePerOwner((services: Services) =>
  createStore<DiscoverState>((set) => ({
    view: 'map',
    hasMapFailed: false,
    filters: {},
    radiusKm: DEFAULT_RADIUS_KM,
    locationStatus: 'pending',
    position: null,
    isCityPreferred: false,
    setView: (view) => set({ view }),
    setMapFailed: (hasMapFailed) => set({ hasMapFailed }),
    // An inactive filter is removed, so that equal filters make equal query keys.
    setFilters: (changes) =>
      set(({ filters }) => ({
        filters: Object.fromEntries(Object.entries({ ...filters, ...changes }).filter(([, value]) => value)),
      })),
    setRadius: (radiusKm) => set({ radiusKm }),
    clearFilters: () => set({ filters: {} }),
    pickCity(city) {
      getCityStore(services).setState({ city });
      set(({ position }) => ({ isCityPreferred: position !== null }));
    },
  })),
);

export function useDiscoverState<Value>(selector: (state: DiscoverState) => Value): Value {
  return useStore(getDiscoverStore(useServices()), selector);
}

export function useFilterCount(): number {
  return useDiscoverState((state) => Object.keys(state.filters).length);
}
