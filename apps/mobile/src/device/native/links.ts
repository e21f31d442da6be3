import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { LinkService } from '../services.ts';

const DIRECTIONS_URL_PREFIX =
  Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'https://www.google.com/maps/dir/?api=1&destination=';

export const links: LinkService = {
  openUrl: (url) => Linking.openURL(url),
  async openBrowser(url) {
    await openBrowserAsync(url);
  },
  openDirections: ({ lat, lng }) => Linking.openURL(`${DIRECTIONS_URL_PREFIX}${lat},${lng}`),
  openSettings: () => Linking.openSettings(),
};
