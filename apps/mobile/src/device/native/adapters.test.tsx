import NetInfo from '@react-native-community/netinfo';
import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as Print from 'expo-print';
import * as ScreenCapture from 'expo-screen-capture';
import * as Sharing from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import { alerts } from './alerts.ts';
import { appStatus } from './app-status.ts';
import { deviceAuthentication } from './device-authentication.ts';
import { files } from './files.ts';
import { playHaptic } from './haptics.ts';
import { links } from './links.ts';
import { location } from './location.ts';
import { observeIsOnline } from './network.ts';
import { toPermissionStatus } from './permissions.ts';
import { sharing } from './sharing.ts';
import { secureStorage, storage } from './storage.ts';

function mockFunctions(...names) {
  return Object.fromEntries(names.map((name) => [name, jest.fn(async () => undefined)]));
}

jest.mock('@react-native-community/netinfo', () => mockFunctions('configure', 'addEventListener', 'refresh'));
jest.mock('expo-document-picker', () => mockFunctions('getDocumentAsync'));
jest.mock('expo-haptics', () => ({
  ...mockFunctions('selectionAsync', 'notificationAsync'),
  NotificationFeedbackType: { Error: 'error' },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: mockFunctions('manipulate'),
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () =>
  mockFunctions('launchImageLibraryAsync', 'launchCameraAsync', 'requestCameraPermissionsAsync'),
);
jest.mock('expo-local-authentication', () => ({
  ...mockFunctions('authenticateAsync', 'getEnrolledLevelAsync'),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}));
jest.mock('expo-location', () => ({
  ...mockFunctions('getLastKnownPositionAsync', 'getCurrentPositionAsync'),
  Accuracy: { Balanced: 3 },
}));
jest.mock('expo-notifications', () => ({
  ...mockFunctions(
    'setNotificationHandler',
    'setNotificationChannelAsync',
    'scheduleNotificationAsync',
    'requestPermissionsAsync',
  ),
  ...mockFunctions(
    'getLastNotificationResponse',
    'clearLastNotificationResponse',
    'addNotificationResponseReceivedListener',
  ),
  AndroidImportance: { HIGH: 6 },
}));
jest.mock('expo-print', () => mockFunctions('printAsync'));
jest.mock('expo-screen-capture', () => mockFunctions('enableAppSwitcherProtectionAsync', 'preventScreenCaptureAsync'));
jest.mock('expo-sharing', () => mockFunctions('shareAsync'));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return { getItem: (key) => values.get(key) ?? null, setItem: (key, value) => values.set(key, value) };
});
jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map();
  const Storage = {
    setItemSync: (key, value) => values.set(key, value),
    removeItemSync: (key) => values.delete(key),
    getAllKeysSync: () => [...values.keys()],
  };
  return { Storage };
});

const isIos = Platform.OS === 'ios';

afterEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('the permission response %j is %s', (response, expectedStatus) => {
  expect(toPermissionStatus(response)).toBe(expectedStatus);
});

describe('alerts', () => {
  test('the channel exists before the permission is requested', async () => {
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => ({
      granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
    }));

    expect(await alerts.requestPermission()).toBe('granted');
  });

  test('an alert is shown at once on the channel, with its path', async () => {
    await alerts.showAlert({ id: 'a', title: 'Paid', body: '£12.40', path: '/transactions/1' });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'a',
      content: { title: 'Paid', body: '£12.40', data: { path: '/transactions/1' } },
      trigger: { channelId: Notifications.setNotificationChannelAsync.mock.calls[0][0] },
    });
  });

  test('the tap that launched the app is reported, then cleared', () => {
    const request = { identifier: 'a', content: { data: { path: '/profile' } } };
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
    const listener = jest.fn();

    alerts.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledWith({ id: 'a', path: '/profile' });
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('deviceAuthentication', () => {
  test.each([
    ['NONE', false],
    ['SECRET', true],
  ])('SecurityLevel.%s gives hasPasscode=%s', async (level, expected) => {
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValueOnce(LocalAuthentication.SecurityLevel[level]);

    expect(await deviceAuthentication.hasPasscode()).toBe(expected);
  });

  test('the prompt keeps the passcode fallback', async () => {
    LocalAuthentication.authenticateAsync.mockImplementationOnce(async (options) => ({
      success: !options.disableDeviceFallback,
    }));

    expect(await deviceAuthentication.authenticate('Unlock')).toBe(true);
  });

  test('a native error is a failed attempt', async () => {
    LocalAuthentication.authenticateAsync.mockRejectedValueOnce(new Error('Missing activity'));

    expect(await deviceAuthentication.authenticate('Unlock')).toBe(false);
  });

  test('the app switcher is blurred on iOS, and blanked on Android', async () => {
    await deviceAuthentication.setAppSwitcherProtection(true);

    expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
    expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
  });
});

describe('files', () => {
  test('a HEIC photo is downsampled and saved as JPEG', async () => {
    const image = { saveAsync: async ({ format }) => ({ uri: `file:///out.${format}` }), release: jest.fn() };
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///in.heic' }] });
    ImageManipulator.manipulate.mockReturnValueOnce({ renderAsync: async () => image, release: jest.fn() });

    const result = await files.pickFile('library');

    expect(ImageManipulator.manipulate.mock.lastCall).toEqual(['file:///in.heic', { maxWidth: 2000, maxHeight: 2000 }]);
    expect(result.file).toMatchObject({ uri: 'file:///out.jpeg', mimeType: 'image/jpeg' });
  });

  test('the camera does not open without its permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

    expect(await files.pickFile('camera')).toEqual({ status: 'permissionDenied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('a closed document picker is canceled', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await files.pickFile('document')).toEqual({ status: 'canceled' });
  });

  test("an upload sends the server's multipart fields and the token", async () => {
    const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValueOnce({ status: 201, body: '{}' });
    const file = { uri: 'file:///out.jpg', mimeType: 'image/jpeg' };

    await files.uploadFile({ url: 'https://example.com/uploads', token: 'secret', file, purpose: 'photo' });

    expect(upload.mock.calls[0][1]).toMatchObject({
      fieldName: 'file',
      parameters: { purpose: 'photo' },
      headers: { authorization: 'Bearer secret' },
    });
  });
});

describe('sharing', () => {
  async function shareAndGetFile(name) {
    await sharing.shareFile({ name, mimeType: 'application/json', content: '{}', encoding: 'utf8' });
    return new File(Sharing.shareAsync.mock.lastCall[0]);
  }

  test('a shared file has its content, under a name without slashes', async () => {
    const file = await shareAndGetFile('24/7 Grill.json');

    expect([file.name, await file.text()]).toEqual(['24-7 Grill.json', '{}']);
  });

  test('deleteSharedFiles removes what was shared', async () => {
    const file = await shareAndGetFile('data.json');

    sharing.deleteSharedFiles();

    expect(file.exists).toBe(false);
  });

  test('closing the iOS print dialog is not a failure', async () => {
    Print.printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

    await expect(sharing.printHtml('<p>')).resolves.toBeUndefined();
  });
});

describe('storage', () => {
  test('listKeys follows writes and removals at once', () => {
    storage.setItem('kept', '1');
    storage.setItem('removed', '2');

    storage.removeItem('removed');

    expect(storage.listKeys()).toEqual(['kept']);
  });

  test('a removed secure item reads as null at once', () => {
    secureStorage.setItem('session', 'token');

    secureStorage.removeItem('session');

    expect(secureStorage.getItem('session')).toBeNull();
  });
});

describe('network', () => {
  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('isConnected=%s gives isOnline=%s', (isConnected, expected) => {
    const isOnline = observeIsOnline();

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

    expect(isOnline.getValue()).toBe(expected);
  });

  test('a return to the foreground refreshes the connection state', () => {
    observeIsOnline();

    AppState.addEventListener.mock.lastCall[1]('active');

    expect(NetInfo.refresh).toHaveBeenCalled();
  });
});

test.each([
  ['unknown', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
])('the app state %s is the status %s', (currentState, expectedStatus) => {
  AppState.currentState = currentState;

  expect(appStatus.getValue()).toBe(expectedStatus);
});

test('without a recent position, location asks for a new fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce(null);
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 51.5, longitude: -0.07 } });

  expect(await location.getPosition()).toEqual({ lat: 51.5, lng: -0.07 });
});

test('location rejects when no fix arrives within 10 seconds', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));

  const errorPromise = location.getPosition().catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);
  jest.useRealTimers();

  expect((await errorPromise).message).toMatch(/No location fix/);
});

test("directions open the platform's maps app", async () => {
  await links.openDirections({ lat: 51.5, lng: -0.07 });

  expect(Linking.openURL.mock.lastCall[0]).toMatch(
    isIos ? /maps\.apple\.com.*=51\.5,-0\.07$/ : /google\.com\/maps.*=51\.5,-0\.07$/,
  );
});

test('an error haptic uses the error pattern', () => {
  playHaptic('error');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
});
