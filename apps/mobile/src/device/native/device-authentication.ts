import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceAuthenticationService } from '../services.ts';

const MAX_BLUR_INTENSITY = 1;

function applyAppSwitcherProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  // Android blanks the recent-apps preview only through FLAG_SECURE, which also blocks screenshots.
  return isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
}

// On Android both libraries reject while the activity is being recreated.
export const deviceAuthentication: DeviceAuthenticationService = {
  hasPasscode: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,
  async authenticate(promptMessage) {
    const result = await LocalAuthentication.authenticateAsync({ promptMessage }).catch(() => null);
    return result?.success ?? false;
  },
  setAppSwitcherProtection: (isEnabled) => applyAppSwitcherProtection(isEnabled).catch(() => undefined),
};
