import { DAY_MS, type Clock } from '@halal/domain/time';
import { queryRows, type Database } from '../../infrastructure/database.ts';
import { getStaleCutoffTime } from '../payments/rows.ts';
import { SETTLEMENT_INVARIANT_QUERIES } from '../settlements/verification.ts';

/** Bounds the memory that one systematic fault can take. */
const MAX_MISMATCH_COUNT_PER_INVARIANT = 1000;
const MAX_REFUND_DURATION_MS = 7 * DAY_MS;

/** Each query returns one line of text for each row that violates its invariant. */
const INVARIANT_QUERIES = {
  balanceEqualsLedger: `
    select format('User %s has points_balance=%s, but the ledger sums to %s', id, points_balance, coalesce(total, 0))
    from users
    left join (select user_id, sum(delta) as total from points_entries group by user_id) sums on user_id = id
    where points_balance <> coalesce(total, 0)`,
  awardEqualsEntry: `
    select format('Transaction %s has points_awarded=%s, but its ledger entry has %s', t.id, points_awarded,
      coalesce(delta, 0))
    from transactions t
    left join points_entries on reference_id = t.id and reason = t.type
    where t.user_id is not null and points_awarded <> coalesce(delta, 0)`,
  refundHasReversal: `
    select format('Transaction %s has status=%s and points_awarded=%s, but its reversal is %s', t.id, status,
      points_awarded, coalesce(delta::text, 'missing'))
    from transactions t
    left join points_entries on reference_id = t.id and reason = 'refund'
    where t.user_id is not null
      and ((status = 'refunded' and points_awarded > 0) <> (delta is not null) or -delta > points_awarded)`,
  causeEqualsDonations: `
    select format('Cause %s has raised_minor=%s and donation_count=%s, but its donations give %s and %s', id,
      raised_minor, donation_count, coalesce(total, 0), coalesce(row_count, 0))
    from causes
    left join (
      select cause_id, sum(amount_minor) as total, count(*) as row_count
      from transactions where type = 'donation' and status = 'succeeded' group by cause_id
    ) sums on cause_id = id
    where raised_minor <> coalesce(total, 0) or donation_count <> coalesce(row_count, 0)`,
  currencyIsUniform: `
    select format('Transaction %s has currency=%s, but the deployment uses %s', id, t.currency, d.currency)
    from transactions t cross join deployment_currency d
    where t.currency <> d.currency`,
  noStaleCharge: `
    select format('Transaction %s has been pending since %s', id, created_at)
    from transactions where status = 'pending' and created_at < :staleCutoffTime`,
  noStaleRefund: `
    select format('Transaction %s has had an unconfirmed refund since %s', id, refund_requested_at)
    from transactions where refund_requested_at < :refundCutoffTime and refunded_at is null`,
  ...SETTLEMENT_INVARIANT_QUERIES,
};

/** Returns a description of each violated money or points invariant. One snapshot makes it safe beside traffic. */
export function verifyLedger({ database, clock }: { database: Database; clock: Clock }): Promise<string[]> {
  const now = clock.now();
  const bindings = {
    staleCutoffTime: getStaleCutoffTime(now),
    refundCutoffTime: new Date(now.getTime() - MAX_REFUND_DURATION_MS),
    maxRowCount: MAX_MISMATCH_COUNT_PER_INVARIANT,
  };
  return database.transaction(
    async (snapshot) => {
      const mismatches: string[] = [];
      for (const query of Object.values(INVARIANT_QUERIES)) {
        const sql = `select mismatch from (${query}) as violations (mismatch) limit :maxRowCount`;
        const rows = await queryRows<{ mismatch: string }>(snapshot, sql, bindings);
        mismatches.push(...rows.map((row) => row.mismatch));
      }
      return mismatches;
    },
    { isolationLevel: 'repeatable read', readOnly: true },
  );
}
