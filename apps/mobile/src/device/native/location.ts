import { MINUTE_MS, SECOND_MS } from '@halal/domain/time';
import * as Location from 'expo-location';
import type { LocationService } from '../services.ts';
import { toPermissionStatus } from './permissions.ts';

const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;
const FIX_TIMEOUT_MS = 10 * SECOND_MS;

/** The library has no timeout, and indoors it can wait for a fix indefinitely. */
function requestFix(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No location fix within ${FIX_TIMEOUT_MS} ms`)), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

export const location: LocationService = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ?? (await requestFix());
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
