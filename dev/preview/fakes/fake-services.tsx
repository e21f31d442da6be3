import type {
  DateTimeInputProps,
  FileUploadRequest,
  Observable,
  PermissionService,
  Services,
} from '@halal/mobile/src/device/services.ts';
import { formatLocalDate } from '@halal/mobile/src/ui/format.ts';
import { FONT_FAMILIES, useColors } from '@halal/mobile/src/ui/theme.ts';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import type { FakeDevice, FakeDeviceState } from './fake-device.ts';
import { createFakeScannerView } from './fake-scanner.tsx';

const VALUE_PATTERNS = { date: /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/, time: /^([01]\d|2[0-3]):[0-5]\d$/ };
const TEXT_WIDTHS = { date: 96, time: 44 };
const INPUT_PADDING = 14;

/** The services that differ between the browser preview and the tests. */
type HostServices = Pick<Services, 'apiUrl' | 'clock' | 'createUuid' | 'storage' | 'secureStorage' | 'map'> &
  Pick<Services['files'], 'pickFile'>;

function DateTimeInput({ mode, value, onChange, accessibilityLabel }: DateTimeInputProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [incompleteText, setIncompleteText] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  // A phone's picker shows a formatted date; the ISO form is only for typing.
  const valueText = mode === 'date' && !isFocused ? formatLocalDate(value) : value;

  function handleChange(text: string): void {
    const isComplete = VALUE_PATTERNS[mode].test(text);
    setIncompleteText(isComplete ? null : text);
    if (isComplete) onChange(text);
  }

  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={incompleteText ?? valueText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onChangeText={handleChange}
      style={[
        styles.input,
        {
          width: TEXT_WIDTHS[mode] * fontScale + 2 * INPUT_PADDING,
          backgroundColor: colors.surfaceMuted,
          color: colors.text,
        },
      ]}
    />
  );
}

function observeDevice<Key extends keyof FakeDeviceState>(
  device: FakeDevice,
  key: Key,
): Observable<FakeDeviceState[Key]> {
  return {
    getValue: () => device.getState()[key],
    subscribe: (listener) =>
      device.subscribe((state, previousState) => {
        if (state[key] !== previousState[key]) listener();
      }),
  };
}

function createFakePermission(
  device: FakeDevice,
  key: 'locationPermission' | 'cameraPermission' | 'alertPermission',
): PermissionService {
  return {
    getPermission: async () => device.getState()[key],
    async requestPermission() {
      const state = device.getState();
      if (state[key] === 'undetermined' || state[key] === 'denied') device.setState({ [key]: state.permissionAnswer });
      return device.getState()[key];
    },
  };
}

async function uploadFile({
  url,
  token,
  file,
  purpose,
  onProgress,
}: FileUploadRequest): Promise<{ status: number; body: string }> {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', await (await fetch(file.uri)).blob(), file.name);
  onProgress(0.5);
  const response = await fetch(url, { method: 'POST', headers: { authorization: `Bearer ${token}` }, body: form });
  return { status: response.status, body: await response.text() };
}

/** Returns services that follow the state of `device`, and record their calls in it. */
export function createFakeServices(device: FakeDevice, { pickFile, ...hostServices }: HostServices): Services {
  const recordUrl = async (url: string): Promise<void> =>
    device.setState((state) => ({ openedUrls: [...state.openedUrls, url] }));
  const recordText = async (text: string): Promise<void> =>
    device.setState((state) => ({ sharedTexts: [...state.sharedTexts, text] }));

  return {
    ...hostServices,
    isOnline: observeDevice(device, 'isOnline'),
    appStatus: observeDevice(device, 'appStatus'),
    location: {
      ...createFakePermission(device, 'locationPermission'),
      async getPosition() {
        device.setState((state) => ({ positionReadCount: state.positionReadCount + 1 }));
        const { position } = device.getState();
        if (!position) throw new Error('The fake device has position=null');
        return position;
      },
    },
    scanner: { ...createFakePermission(device, 'cameraPermission'), ScannerView: createFakeScannerView(device) },
    deviceAuthentication: {
      hasPasscode: async () => device.getState().hasPasscode,
      async authenticate() {
        // The Face ID prompt makes the app inactive while it shows.
        device.setState((state) => ({ authenticationCount: state.authenticationCount + 1, appStatus: 'inactive' }));
        await Promise.resolve();
        device.setState({ appStatus: 'active' });
        return device.getState().isAuthenticationSuccessful;
      },
      setAppSwitcherProtection: async (isAppSwitcherProtected) => device.setState({ isAppSwitcherProtected }),
    },
    alerts: {
      ...createFakePermission(device, 'alertPermission'),
      showAlert: async (alert) => device.setState((state) => ({ alerts: [...state.alerts, alert] })),
      dismissAllAlerts: async () => device.setState({ alerts: [] }),
      subscribeToTaps(tapAlert) {
        device.setState({ tapAlert });
        return () => device.setState({ tapAlert: null });
      },
    },
    files: { pickFile, uploadFile },
    dialogs: {
      DateTimeInput,
      async confirm(confirmation) {
        device.setState((state) => ({ confirmations: [...state.confirmations, confirmation] }));
        return device.getState().isConfirmationAccepted;
      },
    },
    sharing: {
      shareText: recordText,
      copyText: recordText,
      printHtml: recordText,
      deleteSharedFiles: () => device.setState({ sharedFiles: [] }),
      shareFile: async (file) => device.setState((state) => ({ sharedFiles: [...state.sharedFiles, file] })),
    },
    links: {
      openUrl: recordUrl,
      openBrowser: recordUrl,
      openDirections: ({ lat, lng }) => recordUrl(`directions:${lat},${lng}`),
      openSettings: () => recordUrl('settings:'),
    },
    playHaptic: (kind) => device.setState((state) => ({ haptics: [...state.haptics, kind] })),
  };
}

const styles = StyleSheet.create({
  input: { minHeight: 44, borderRadius: 10, textAlign: 'center', fontFamily: FONT_FAMILIES.semibold, fontSize: 15 },
});
