import type { Settlement, SettlementStatus } from '@halal/contracts/settlements';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { formatDate, formatLocalDay } from '../../ui/format.ts';
import type { TagProps } from '../../ui/tag.tsx';

export const STATUS_TAGS: Record<SettlementStatus, TagProps> = {
  open: { label: 'Open', tone: 'info', icon: Clock },
  processing: { label: 'Processing', tone: 'accent', icon: Hourglass },
  paid: { label: 'Paid', tone: 'brand', icon: Check },
  failed: { label: 'Failed', tone: 'danger', icon: CircleAlert },
  writtenOff: { label: 'Written off', tone: 'neutral' },
};

/** Returns one sentence on where the settlement's money is. */
export function describeStatus({ status, netMinor, periodEnd, paidAt, timeZone }: Settlement): string {
  if (paidAt)
    return netMinor === 0 ? 'There was nothing to pay out.' : `Sent to your bank on ${formatDate(paidAt, timeZone)}.`;
  if (status === 'processing') return "We're preparing the transfer to your bank.";
  if (status === 'failed') return 'The transfer failed. The money is still yours.';
  if (status === 'writtenOff') return 'This balance has been cancelled.';
  if (netMinor < 0) return 'Refunds are higher than payments. This carries over until new payments cover it.';
  return `Closes at the start of Monday ${formatLocalDay(periodEnd)}.`;
}
