import { MINUTE_MS } from '@halal/domain/time';
import * as Location from 'expo-location';
import type { LocationService } from '../services.ts';
import { toPermissionStatus } from './permissions.ts';

const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

export const location: LocationService = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
