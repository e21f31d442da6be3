import type { UploadPurpose } from '@halal/contracts/uploads';
import type { Coordinates } from '@halal/domain/distance';
import type { Clock, LocalDate } from '@halal/domain/time';
import { createContext, use, type ComponentType } from 'react';
import type { MapService } from './map.ts';

/** `denied` can be asked for again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

/** A value in the shape that `useSyncExternalStore` reads. */
export interface Observable<Value> {
  getValue: () => Value;
  subscribe: (listener: () => void) => () => void;
}

/** `inactive` is an interruption such as the Face ID prompt or the iOS app switcher. */
export type AppStatus = 'active' | 'inactive' | 'background';

/** Synchronous, so a value is on disk when `setItem` returns and stores need no loading state. */
export interface KeyValueStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}

export interface EnumerableStorage extends KeyValueStorage {
  listKeys: () => string[];
}

export interface LocationService extends PermissionService {
  /** Rejects when location services are off or no fix arrives. */
  getPosition: () => Promise<Coordinates>;
}

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Fires many times a second while a code is in view. */
  onScan: (text: string) => void;
}

export interface ScannerService extends PermissionService {
  /** Fills its parent. The camera runs while it is mounted. */
  ScannerView: ComponentType<ScannerViewProps>;
}

export interface DeviceAuthenticationService {
  hasPasscode: () => Promise<boolean>;
  /** Asks for face or fingerprint unlock, with the passcode as fallback. */
  authenticate: (promptMessage: string) => Promise<boolean>;
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
}

export interface LocalAlert {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface AlertService extends PermissionService {
  showAlert: (alert: LocalAlert) => Promise<void>;
  dismissAllAlerts: () => Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps: (listener: (alert: Pick<LocalAlert, 'id' | 'path'>) => void) => () => void;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: 'image/jpeg' | 'application/pdf';
}

export type FileSource = 'camera' | 'library' | 'document';
export type PickResult = { status: 'picked'; file: LocalFile } | { status: 'canceled' | 'permissionDenied' };

export interface FileUploadRequest {
  url: string;
  token: string;
  file: LocalFile;
  purpose: UploadPurpose;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface FileService {
  /** Images are resized and converted to JPEG. */
  pickFile: (source: FileSource) => Promise<PickResult>;
  /** Resolves with any HTTP response, and rejects when none arrives. */
  uploadFile: (request: FileUploadRequest) => Promise<{ status: number; body: string }>;
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`, according to `mode`. */
  value: string;
  onChange: (value: string) => void;
  accessibilityLabel: string;
  minimumDate?: LocalDate;
}

export interface DialogService {
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface SharingService {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the copies that `shareFile` has left on the phone. */
  deleteSharedFiles: () => void;
  printHtml: (html: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}

export interface LinkService {
  /** Hands `url` to another app, such as the dialer. */
  openUrl: (url: string) => Promise<void>;
  /** Shows `url` in the system browser. It may resolve before the browser closes. */
  openBrowser: (url: string) => Promise<void>;
  openDirections: (destination: Coordinates) => Promise<void>;
  openSettings: () => Promise<void>;
}

export type HapticKind = 'selection' | 'success' | 'error';

export interface Services {
  apiUrl: string;
  clock: Clock;
  createUuid: () => string;
  isOnline: Observable<boolean>;
  appStatus: Observable<AppStatus>;
  storage: EnumerableStorage;
  /** The keychain or keystore: small values, and keys of letters, digits and `.-_` only. */
  secureStorage: KeyValueStorage;
  location: LocationService;
  map: MapService;
  scanner: ScannerService;
  deviceAuthentication: DeviceAuthenticationService;
  alerts: AlertService;
  files: FileService;
  dialogs: DialogService;
  sharing: SharingService;
  links: LinkService;
  playHaptic: (kind: HapticKind) => void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
