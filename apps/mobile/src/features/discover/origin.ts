import { getDistanceMeters, roundCoordinates, type Coordinates } from '@halal/domain/distance';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppStatus } from '../../device/hooks.ts';
import { useServices, type Services } from '../../device/services.ts';
import { useIsAppCovered } from '../lock/use-lock-cover.ts';
import { getCityStore } from '../places/city-store.ts';
import { getDiscoverStore, useDiscoverState } from './store.ts';

/** The center of the lists: the user's rounded position, or the picked city. */
export interface Origin extends Coordinates {
  cityName: string | null;
}

/** Returns null while the first position is being read, and when there is neither a position nor a city. */
export function useOrigin(): Origin | null {
  const city = useStore(getCityStore(useServices()), (state) => state.city);
  const position = useDiscoverState((state) => (state.isCityPreferred ? null : state.position));
  const isPending = useDiscoverState((state) => state.locationStatus === 'pending');
  if (position) return { ...roundCoordinates(position), cityName: null };
  return city && !isPending ? { lat: city.lat, lng: city.lng, cityName: city.name } : null;
}

/** Returns null when the origin is a city, since a distance from its center would mislead. */
export function useDistanceMeters(destination: Coordinates): number | null {
  const origin = useOrigin();
  return origin?.cityName === null ? getDistanceMeters(origin, destination) : null;
}

async function readPosition(services: Services, isCancelled: () => boolean): Promise<void> {
  const store = getDiscoverStore(services);
  let permission = await services.location.getPermission();
  if (permission === 'undetermined' && !isCancelled()) permission = await services.location.requestPermission();
  if (isCancelled()) return;

  if (permission !== 'granted') {
    store.setState({ position: null, locationStatus: permission === 'blocked' ? 'blocked' : 'denied' });
    return;
  }
  const position = await services.location.getPosition().catch(() => store.getState().position);
  store.setState({ position, locationStatus: position ? 'available' : 'unavailable' });
}

/** Reads the position each time Discover comes to the foreground. No other screen reads it. */
export function usePositionUpdates(): void {
  const services = useServices();
  const isFocused = useIsFocused();
  const isCovered = useIsAppCovered();
  const isActive = useAppStatus() === 'active' && !isCovered;

  useEffect(() => {
    if (!isFocused || !isActive) return undefined;
    let isCancelled = false;
    void readPosition(services, () => isCancelled);
    return () => {
      isCancelled = true;
    };
  }, [services, isFocused, isActive]);
}

/** For a control on Discover: asks again where the system allows it, and makes the position the origin. */
export async function locateUser(services: Services): Promise<void> {
  getDiscoverStore(services).setState({ isCityPreferred: false });
  await services.location.requestPermission();
  await readPosition(services, () => false);
}
