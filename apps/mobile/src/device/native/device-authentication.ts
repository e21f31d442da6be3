import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceAuthenticationService } from '../services.ts';

const MAX_BLUR_INTENSITY = 1;

export const deviceAuthentication: DeviceAuthenticationService = {
  hasPasscode: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,
  authenticate: async (promptMessage) => (await LocalAuthentication.authenticateAsync({ promptMessage })).success,
  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android blanks the recent-apps preview only through FLAG_SECURE, which also blocks screenshots.
    return isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  },
};
