import type { AdminSettlement } from '@halal/contracts/admin-settlements';
import type { Settlement, SettlementLine, SettlementLineKind, SettlementStatus } from '@halal/contracts/settlements';
import type { LocalDate } from '@halal/domain/time';

export interface SettlementRow {
  id: string;
  payee_id: string;
  status: SettlementStatus;
  period_start: LocalDate;
  period_end: LocalDate;
  /** The start of `period_end` in the business's time zone. */
  closes_at: Date;
  gross_minor: number;
  fee_minor: number;
  net_minor: number;
  refunded_minor: number;
  payment_count: number;
  refund_count: number;
  exported_at: Date | null;
  paid_at: Date | null;
  bank_reference: string | null;
  failure_reason: string | null;
  created_at: Date;
}

/** A settlement joined with its payee and business. */
export interface SettlementDetailRow extends SettlementRow {
  business_id: string;
  business_name: string;
  time_zone: string;
  owner_id: string | null;
  encrypted_payout_details: string | null;
}

export interface SettlementLineRow {
  id: string;
  settlement_id: string;
  payee_id: string;
  transaction_id: string;
  kind: SettlementLineKind;
  gross_minor: number;
  fee_minor: number;
  fee_basis_points: number;
  created_at: Date;
}

export interface SettlementLineDetailRow extends SettlementLineRow {
  confirmation_code: string;
}

export function toSettlement(row: SettlementDetailRow, currency: string): Settlement {
  return {
    id: row.id,
    businessId: row.business_id,
    businessName: row.business_name,
    timeZone: row.time_zone,
    status: row.status,
    periodStart: row.period_start,
    periodEnd: row.period_end,
    currency,
    grossMinor: row.gross_minor,
    feeMinor: row.fee_minor,
    netMinor: row.net_minor,
    refundedMinor: row.refunded_minor,
    paymentCount: row.payment_count,
    refundCount: row.refund_count,
    paidAt: row.paid_at?.toISOString() ?? null,
    bankReference: row.bank_reference,
    failureReason: row.failure_reason,
  };
}

export function toSettlementLine(row: SettlementLineDetailRow): SettlementLine {
  return {
    id: row.id,
    transactionId: row.transaction_id,
    kind: row.kind,
    confirmationCode: row.confirmation_code,
    grossMinor: row.gross_minor,
    feeMinor: row.fee_minor,
    netMinor: row.gross_minor - row.fee_minor,
    feeBasisPoints: row.fee_basis_points,
    createdAt: row.created_at.toISOString(),
  };
}

export function canWriteOff(row: SettlementDetailRow): boolean {
  return row.status === 'open' && row.net_minor < 0 && row.owner_id === null;
}

export function toAdminSettlement(row: SettlementDetailRow, currency: string): AdminSettlement {
  return {
    ...toSettlement(row, currency),
    isPayeeDeparted: row.owner_id === null,
    hasPayoutDetails: row.encrypted_payout_details !== null,
    canWriteOff: canWriteOff(row),
    exportedAt: row.exported_at?.toISOString() ?? null,
  };
}
