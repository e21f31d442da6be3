import type { Notification, NotificationType } from '@halal/contracts/notifications';
import type { useRouter } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Store from 'lucide-react-native/icons/store';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { IconSource } from '../../ui/icon.tsx';
import type { Tone } from '../../ui/theme.ts';
import { RESOURCES_CHANGED_BY_PAYING } from '../transactions/queries.ts';

export const INBOX_PATH = '/notifications';
const PROFILE_TAB_PATH = '/profile';

interface Subject {
  icon: IconSource;
  tone: Tone;
  /** The route that a tap opens. */
  getPath: (subjectId: string) => string;
  /** The queries that the event has made stale. `me` holds the roles and the points balance. */
  resources: string[];
}

export const SUBJECTS: Record<NotificationType, Subject> = {
  paymentResult: {
    icon: ReceiptText,
    tone: 'brand',
    getPath: (transactionId) => `/transactions/${transactionId}`,
    resources: RESOURCES_CHANGED_BY_PAYING,
  },
  applicationDecision: {
    icon: Store,
    tone: 'info',
    getPath: () => '/apply',
    resources: ['me', 'applications', 'dashboard'],
  },
  listingChangeDecision: {
    icon: PencilLine,
    tone: 'info',
    getPath: (businessId) => `/owner/${businessId}/listing`,
    resources: ['listing', 'business', 'dashboard', 'settlements'],
  },
  recommendationDecision: {
    icon: MapPinPlus,
    tone: 'info',
    getPath: () => '/recommendations',
    resources: ['me', 'rewards', 'recommendations'],
  },
  deal: {
    icon: TicketPercent,
    tone: 'accent',
    getPath: (businessId) => `/businesses/${businessId}`,
    resources: ['business'],
  },
  dealTakenDown: {
    icon: TicketPercent,
    tone: 'danger',
    getPath(subjectId) {
      const [businessId, dealId] = subjectId.split('/');
      return `/owner/${businessId}/deals/${dealId}`;
    },
    resources: ['deals', 'deal', 'business'],
  },
  settlementPaid: {
    icon: Landmark,
    tone: 'brand',
    getPath: (settlementId) => `/settlements/${settlementId}`,
    resources: ['settlements', 'dashboard'],
  },
  settlementFailed: {
    icon: Landmark,
    tone: 'danger',
    getPath: (settlementId) => `/settlements/${settlementId}`,
    resources: ['settlements', 'dashboard'],
  },
  badgeEarned: { icon: Award, tone: 'accent', getPath: () => PROFILE_TAB_PATH, resources: ['rewards'] },
  // Administrators act on it in the console.
  adminAlert: { icon: ShieldAlert, tone: 'danger', getPath: () => INBOX_PATH, resources: [] },
};

export function getSubjectPath({ type, subjectId }: Notification): string {
  return SUBJECTS[type].getPath(subjectId);
}

/** From a screen above the tabs, `navigate` to a tab would push a second set of tabs, without a back button. */
export function openSubjectPath(router: ReturnType<typeof useRouter>, path: string): void {
  if (path === PROFILE_TAB_PATH && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
