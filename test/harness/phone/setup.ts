import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const { server, FormData, Blob, AbortController } = globalThis.host;

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

Object.assign(globalThis, { FormData, Blob, AbortController });

// React Native's mock reports fontScale=2, which selects the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// Screens wait for a real server, and with a cold cache Jest transforms a route for about 15 s when it first opens.
configure({ asyncUtilTimeout: Number(process.env.FIND_TIMEOUT_MS ?? 60_000) });

// Responses arrive whenever the server answers, which is outside any `act` scope.
const printError = console.error;
console.error = (message, ...values) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message))) printError(message, ...values);
};

beforeEach(() => server.reset());
