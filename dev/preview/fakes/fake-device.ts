import type { Coordinates } from '@halal/domain/distance';
import type {
  AppStatus,
  Confirmation,
  HapticKind,
  LocalAlert,
  PermissionStatus,
  SharedFile,
} from '@halal/mobile/src/device/services.ts';
import { createStore, type StoreApi } from 'zustand';

/** What the fake phone does, and a record of what the app asked of it. */
export interface FakeDeviceState {
  isOnline: boolean;
  appStatus: AppStatus;
  /** Null makes reading the position fail. */
  position: Coordinates | null;
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  alertPermission: PermissionStatus;
  /** What an undetermined permission becomes when the app asks for it. */
  permissionAnswer: PermissionStatus;
  hasPasscode: boolean;
  isAuthenticationSuccessful: boolean;
  isMapFailing: boolean;
  isConfirmationAccepted: boolean;

  /** Set while a scanner is mounted: call it to scan a code. */
  scanCode: ((text: string) => void) | null;
  /** Set while the app listens: call it to tap an alert. */
  tapAlert: ((alert: LocalAlert) => void) | null;

  positionReadCount: number;
  authenticationCount: number;
  isAppSwitcherProtected: boolean;
  alerts: LocalAlert[];
  confirmations: Confirmation[];
  haptics: HapticKind[];
  /** URLs, `directions:LAT,LNG` and `settings:`. */
  openedUrls: string[];
  /** Shared, copied or printed text. */
  sharedTexts: string[];
  sharedFiles: SharedFile[];
}

export type FakeDevice = StoreApi<FakeDeviceState>;

export function createFakeDevice(overrides: Partial<FakeDeviceState> = {}): FakeDevice {
  return createStore<FakeDeviceState>(() => ({
    isOnline: true,
    appStatus: 'active',
    position: { lat: 51.515, lng: -0.072 },
    locationPermission: 'undetermined',
    cameraPermission: 'undetermined',
    alertPermission: 'undetermined',
    permissionAnswer: 'granted',
    hasPasscode: true,
    isAuthenticationSuccessful: true,
    isMapFailing: false,
    isConfirmationAccepted: true,
    scanCode: null,
    tapAlert: null,
    positionReadCount: 0,
    authenticationCount: 0,
    isAppSwitcherProtected: false,
    alerts: [],
    confirmations: [],
    haptics: [],
    openedUrls: [],
    sharedTexts: [],
    sharedFiles: [],
    ...overrides,
  }));
}

/** Makes `fetch` fail like a phone's while `device` is offline. */
export function createDeviceFetch(device: FakeDevice, onlineFetch: typeof fetch): typeof fetch {
  return (input, init) =>
    device.getState().isOnline ? onlineFetch(input, init) : Promise.reject(new TypeError('Network request failed'));
}
