import type { SettlementStatus } from '@halal/contracts/settlements';
import type { StatusStyle } from '../../ui/status-badge.tsx';

export const SETTLEMENT_STATUS_STYLES: Record<SettlementStatus, StatusStyle> = {
  processing: { label: 'Due', tone: 'accent' },
  failed: { label: 'Failed', tone: 'danger' },
  paid: { label: 'Paid', tone: 'brand' },
  open: { label: 'Open', tone: 'info' },
  writtenOff: { label: 'Written off', tone: 'neutral' },
};
