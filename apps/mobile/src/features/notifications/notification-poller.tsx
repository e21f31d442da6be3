import type { ReactNode } from 'react';

export function NotificationPoller(): ReactNode {
  return null;
}
