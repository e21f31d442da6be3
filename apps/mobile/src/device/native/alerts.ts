import * as Notifications from 'expo-notifications';
import type { AlertService } from '../services.ts';
import { toPermissionStatus } from './permissions.ts';

const CHANNEL_ID = 'updates';

// Without a handler, an alert is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

/** Android 13 shows the permission prompt only once a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const alerts: AlertService = {
  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannel();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },
  async showAlert({ id, title, body, path }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path } },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  dismissAllAlerts: () => Notifications.dismissAllNotificationsAsync(),
  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const request = response?.notification.request;
      const path = request?.content.data?.path;
      if (!request || typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener({ id: request.identifier, path });
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
