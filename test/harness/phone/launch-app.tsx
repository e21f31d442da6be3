import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { getCurrentUser } from '@halal/contracts/auth';
import { ServicesContext } from '@halal/mobile/src/device/services.ts';
import { getSessionStore } from '@halal/mobile/src/features/auth/session-store.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { createDeviceFetch, createFakeDevice } from '../../../dev/preview/fakes/fake-device.ts';
import { createFakeServices } from '../../../dev/preview/fakes/fake-services.tsx';
import { createTestMap } from './test-map.tsx';

/** The real server, as `startTestServer` returns it. It is reset before each test. */
export const { server } = globalThis.host;

const SAMPLE_FILE = {
  uri: `data:image/png;base64,${readFileSync('apps/mobile/assets/notification-icon.png', 'base64')}`,
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
};

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
    listKeys: () => [...values.keys()],
  };
}

/** A kept-alive socket that the server has closed fails at random. */
function fetchWithoutKeepAlive(url, init) {
  return globalThis.host.fetch(url, { ...init, headers: { ...init?.headers, connection: 'close' } });
}

/** Returns a phone whose storage survives restarts of the app. `deviceState` overrides `FakeDeviceState`. */
export function createPhone(deviceState) {
  return {
    device: createFakeDevice(deviceState),
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    /** The URLs that the app has requested. */
    requestedUrls: [],
  };
}

/**
 * Renders the real routes against the real server, and returns the phone with its `services` and `close`.
 * With `user` the app starts signed in, with `isGuest` as a guest. Pass an earlier `phone` to restart the app on it.
 */
export async function launchApp({
  user,
  isGuest,
  path = '/',
  device,
  phone = createPhone(device),
  services: overrides,
} = {}) {
  const services = {
    ...createFakeServices(phone.device, {
      apiUrl: server.apiUrl,
      clock: { now: () => new Date(server.clock.now().getTime()) },
      createUuid: randomUUID,
      storage: phone.storage,
      secureStorage: phone.secureStorage,
      map: createTestMap(phone.device),
      pickFile: async () => ({ status: 'picked', file: SAMPLE_FILE }),
    }),
    ...overrides,
  };
  globalThis.fetch = createDeviceFetch(phone.device, (url, init) => {
    phone.requestedUrls.push(url);
    return fetchWithoutKeepAlive(url, init);
  });

  if (user)
    getSessionStore(services).setState({ session: { token: user.token, user: await getCurrentUser(user.client) } });
  if (isGuest) getSessionStore(services).setState({ isGuest: true });

  function wrapper({ children }) {
    // `renderRouter` turns fake timers on just before it renders, and the app's first timers must already be real.
    jest.useRealTimers();
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  const view = await renderRouter('apps/mobile/src/app', { initialUrl: path, wrapper });
  return { ...phone, services, close: () => view.unmount(), getPathname: () => view.getPathname() };
}

export function setDeviceState(phone, state) {
  return act(() => phone.device.setState(state));
}

/** Waits for the enabled button or tab with the accessible `name`, and presses it. */
export async function press(name) {
  await fireEvent.press(await screen.findByRole(/^(button|tab)$/, { name, disabled: false }));
}

/** Waits for the input with the accessible `label`, and replaces its text. */
export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Resolves with the one file that the app has passed to the share sheet. */
export async function waitForSharedFile(phone) {
  await waitFor(() => expect(phone.device.getState().sharedFiles).toHaveLength(1));
  return phone.device.getState().sharedFiles[0];
}
