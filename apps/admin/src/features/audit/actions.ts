import type { AuditEntry } from '@halal/contracts/admin-audit';
import { formatMoney } from '@halal/domain/money';
import { formatFeeRate } from '@halal/domain/settlements';
import { HALAL_STATUS_LABELS } from '../businesses/labels.ts';
import { CHANGE_KIND_LABELS } from '../listings/labels.ts';

export const ACTION_LABELS: Record<string, string> = {
  'application.startReview': 'Application: review started',
  'application.approve': 'Application: approved',
  'application.reject': 'Application: rejected',
  'application.viewPayoutDetails': 'Application: payout details viewed',
  'business.create': 'Business: added',
  'business.edit': 'Business: edited',
  'business.suspend': 'Business: suspended',
  'business.restore': 'Business: restored',
  'business.clearFlag': 'Business: flag cleared',
  'cause.create': 'Cause: created',
  'cause.update': 'Cause: changed',
  'curatedList.create': 'Curated list: created',
  'curatedList.rename': 'Curated list: renamed',
  'curatedList.delete': 'Curated list: deleted',
  'curatedList.addBusiness': 'Curated list: business added',
  'curatedList.removeBusiness': 'Curated list: business removed',
  'curatedList.orderBusinesses': 'Curated list: businesses reordered',
  'curatedList.order': 'Curated lists: reordered',
  'deal.unpublish': 'Deal: unpublished',
  'feeRate.change': 'Fee: changed',
  'feedback.resolve': 'Feedback: resolved',
  'import.upload': 'Import: uploaded',
  'import.confirm': 'Import: confirmed',
  'listingChange.startReview': 'Listing change: review started',
  'listingChange.approve': 'Listing change: approved',
  'listingChange.reject': 'Listing change: rejected',
  'listingChange.viewPayoutDetails': 'Listing change: payout details viewed',
  'payouts.export': 'Payouts: exported with bank details',
  'recommendation.accept': 'Recommendation: accepted',
  'recommendation.markDuplicate': 'Recommendation: marked duplicate',
  'recommendation.reject': 'Recommendation: rejected',
  'settlement.markPaid': 'Settlement: marked paid',
  'settlement.markFailed': 'Settlement: marked failed',
  'settlement.retry': 'Settlement: retried',
  'settlement.writeOff': 'Settlement: written off',
  'settlement.viewPayoutDetails': 'Settlement: payout details viewed',
  'transaction.refund': 'Transaction: refunded',
  'transaction.reconcile': 'Transaction: checked with the backend',
};

const SUBJECT_PATH_PREFIXES: Record<string, string> = {
  application: '/applications/',
  business: '/businesses/',
  curatedList: '/curated-lists/',
  import: '/imports/',
  listingChange: '/listing-changes/',
  recommendation: '/recommendations/',
  settlement: '/settlements/',
  transaction: '/transactions?search=',
};

/** Returns the console's page for the entry's subject, if it has one and still exists. */
export function getSubjectPath({ action, subjectId, subjectName }: AuditEntry): string | undefined {
  const [subjectType = ''] = action.split('.');
  const prefix = SUBJECT_PATH_PREFIXES[subjectType];
  return prefix && subjectName ? prefix + subjectId : undefined;
}

/** Returns `previous title` for `previousTitle`. */
function splitCamelCase(name: string): string {
  return name.replace(/(?!^)[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

const VALUE_LABELS_BY_NAME: Record<string, Record<string, string>> = {
  halalStatus: HALAL_STATUS_LABELS,
  kind: CHANGE_KIND_LABELS,
};

function formatDetailValue(name: string, value: unknown, currency: string): string {
  if (typeof value === 'number' && /minor$/i.test(name)) return formatMoney(value, currency);
  if (typeof value === 'number' && /basisPoints$/i.test(name)) return formatFeeRate(value);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) return value.map(splitCamelCase).join(', ');
  return typeof value === 'string' ? (VALUE_LABELS_BY_NAME[name]?.[value] ?? value) : JSON.stringify(value);
}

/** Returns `Net: £12.00 · Previous title: Lunch` for `{ netMinor: 1200, previousTitle: 'Lunch' }`. Ids are left out. */
export function describeDetails(details: AuditEntry['details'], currency: string): string {
  return Object.entries(details)
    .filter(([name, value]) => value !== null && !/(Ids?|currency|photo)$/.test(name))
    .map(([name, value]) => {
      const words = splitCamelCase(
        name
          .replace(/Minor$/, '')
          .replace(/basisPoints$/i, 'Fee')
          .replace(/^is(?=[A-Z])/, ''),
      );
      return `${words.charAt(0).toUpperCase()}${words.slice(1)}: ${formatDetailValue(name, value, currency)}`;
    })
    .join(' · ');
}
