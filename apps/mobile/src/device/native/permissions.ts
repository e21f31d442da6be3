import { PermissionStatus as ExpoPermissionStatus, type PermissionResponse } from 'expo';
import type { PermissionStatus } from '../services.ts';

export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) return 'granted';
  if (response.status === ExpoPermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}
