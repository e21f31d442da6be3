import type { Notification } from '@halal/contracts/notifications';
import type { LocalAlert, Services } from '../../device/services.ts';
import { forceLeftToRight } from './format.ts';
import { getSubjectPath, INBOX_PATH } from './subjects.ts';

const MUTED_KEY = 'alerts-muted';
const PERMISSION_REQUESTED_KEY = 'alerts-permission-requested';

/** More arrivals than this become one alert. */
const MAX_SEPARATE_ALERT_COUNT = 3;

export const SUMMARY_ALERT_ID = 'summary';

export function readAreAlertsMuted({ storage }: Services): boolean {
  return storage.getItem(MUTED_KEY) === 'true';
}

export function storeAreAlertsMuted({ storage }: Services, areMuted: boolean): void {
  storage.setItem(MUTED_KEY, String(areMuted));
}

/** Asks once per device, when there is first something to show. Android reports `denied` before it has ever asked. */
async function ensurePermission({ alerts, storage }: Services): Promise<boolean> {
  const permission = await alerts.getPermission();
  if (permission === 'granted') return true;
  if (permission === 'blocked' || storage.getItem(PERMISSION_REQUESTED_KEY) !== null) return false;

  storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return (await alerts.requestPermission()) === 'granted';
}

/** `notifications` is newest first; the alerts are in the order of arrival. */
function buildAlerts(notifications: Notification[]): LocalAlert[] {
  if (notifications.length > MAX_SEPARATE_ALERT_COUNT) {
    const titles = notifications.slice(0, MAX_SEPARATE_ALERT_COUNT).map(({ title }) => title);
    return [
      {
        id: SUMMARY_ALERT_ID,
        title: 'You have new notifications',
        body: `${titles.join(' · ')} and more`,
        path: INBOX_PATH,
      },
    ];
  }
  return notifications
    .map((notification) => {
      const { id, title, body } = notification;
      return { id, title: forceLeftToRight(title), body: forceLeftToRight(body), path: getSubjectPath(notification) };
    })
    .reverse();
}

export async function showAlerts(services: Services, notifications: Notification[]): Promise<void> {
  if (readAreAlertsMuted(services) || !(await ensurePermission(services))) return;
  for (const alert of buildAlerts(notifications)) await services.alerts.showAlert(alert);
}
