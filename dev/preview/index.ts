import { systemClock } from '@halal/domain/time';
import type { EnumerableStorage } from '@halal/mobile/src/device/services.ts';
import { registerApp } from '@halal/mobile/src/register-app.tsx';
import { Dimensions } from 'react-native';
import { downloadBrowserFile, pickBrowserFile, printBrowserHtml } from './browser-files.ts';
import { mountDeviceControls } from './device-controls.ts';
import { createDeviceFetch, createFakeDevice, type FakeDeviceState } from './fakes/fake-device.ts';
import { createFakeServices } from './fakes/fake-services.tsx';
import { createSchematicMap } from './fakes/schematic-map.tsx';

declare global {
  /** Set by the screenshot runner. `fontScale` takes effect at the next resize of the window. */
  var previewSettings: { apiUrl: string; device: Partial<FakeDeviceState>; fontScale?: number } | undefined;
}

const storage: EnumerableStorage = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
  listKeys: () => Object.keys(localStorage),
};

async function openInNewTab(url: string): Promise<void> {
  window.open(url);
}

const device = createFakeDevice(globalThis.previewSettings?.device);
const services = createFakeServices(device, {
  apiUrl: globalThis.previewSettings?.apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? '',
  clock: systemClock,
  createUuid: () => crypto.randomUUID(),
  storage,
  secureStorage: storage,
  map: createSchematicMap(device),
  pickFile: pickBrowserFile,
});

Object.assign(globalThis, { fakeDevice: device, fetch: createDeviceFetch(device, fetch.bind(globalThis)) });
// react-native-web always reports fontScale=1. This listener is the first, so the app's listeners see the new value.
Dimensions.addEventListener('change', () => {
  Object.assign(Dimensions.get('window'), { fontScale: globalThis.previewSettings?.fontScale ?? 1 });
});
mountDeviceControls(device);
registerApp({
  ...services,
  dialogs: {
    ...services.dialogs,
    confirm: async ({ title, message = '' }) => window.confirm(`${title}\n\n${message}`),
  },
  sharing: {
    ...services.sharing,
    shareText: async (text) => window.alert(text),
    copyText: (text) => navigator.clipboard.writeText(text),
    shareFile: downloadBrowserFile,
    printHtml: printBrowserHtml,
  },
  links: {
    openUrl: openInNewTab,
    openBrowser: openInNewTab,
    openDirections: ({ lat, lng }) => openInNewTab(`https://www.openstreetmap.org/directions?to=${lat},${lng}`),
    openSettings: async () => window.alert('Change the permission in the "Fake device" panel.'),
  },
});
