/** Each query returns one line of text for each row that violates its invariant. `verifyLedger` runs them. */
export const SETTLEMENT_INVARIANT_QUERIES = {
  settlementEqualsLines: `
    select format('Settlement id=%s has gross_minor=%s and fee_minor=%s, but its lines sum to %s and %s',
      id, gross_minor, fee_minor, coalesce(line_gross_minor, 0), coalesce(line_fee_minor, 0))
    from settlements
    left join (
      select settlement_id, sum(gross_minor) as line_gross_minor, sum(fee_minor) as line_fee_minor
      from settlement_lines group by settlement_id
    ) as line_totals on settlement_id = id
    where (gross_minor, fee_minor) is distinct from (line_gross_minor, line_fee_minor)`,
  transactionEqualsLines: `
    select format('Transaction id=%s with status=%s and amount_minor=%s has a payment line of %s and a refund line of %s',
      transactions.id, status, amount_minor, coalesce(payment.gross_minor, 0), coalesce(refund.gross_minor, 0))
    from transactions
    left join settlement_lines as payment on payment.transaction_id = transactions.id and payment.kind = 'payment'
    left join settlement_lines as refund on refund.transaction_id = transactions.id and refund.kind = 'refund'
    where payment.gross_minor is distinct from
        case when type = 'payment' and status in ('succeeded', 'refunded') then amount_minor end
      or refund.gross_minor is distinct from case when type = 'payment' and status = 'refunded' then -amount_minor end
      or refund.fee_minor <> -payment.fee_minor
      or payment.payee_id <> transactions.payee_id
      or refund.payee_id <> transactions.payee_id`,
};
