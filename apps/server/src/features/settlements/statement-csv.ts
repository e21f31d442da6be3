import { formatDecimalAmount } from '@halal/domain/money';
import { formatMinuteOfDay } from '@halal/domain/opening-hours';
import { getLocalTime } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import type { CsvRow } from '../../infrastructure/csv.ts';
import { selectSettlementLines } from './queries.ts';
import type { SettlementDetailRow, SettlementLineDetailRow } from './rows.ts';

const BATCH_SIZE = 1000;
const HEADER = [
  'Business',
  'Date',
  'Time',
  'Type',
  'Confirmation code',
  'Gross',
  'Fee',
  'Net',
  'Currency',
  'Transaction ID',
];

function toCsvRow(line: SettlementLineDetailRow, settlement: SettlementDetailRow, currency: string): CsvRow {
  const { date, minuteOfDay } = getLocalTime(line.created_at, settlement.time_zone);
  return [
    settlement.business_name,
    date,
    formatMinuteOfDay(minuteOfDay),
    line.kind === 'payment' ? 'Payment' : 'Refund',
    line.confirmation_code,
    formatDecimalAmount(line.gross_minor, currency),
    formatDecimalAmount(line.fee_minor, currency),
    formatDecimalAmount(line.gross_minor - line.fee_minor, currency),
    currency,
    line.transaction_id,
  ];
}

/** Yields the header and then the lines of `settlement`, oldest first, in the business's time zone. */
export async function* generateStatementRows(
  { database, config }: Context,
  settlement: SettlementDetailRow,
): AsyncGenerator<CsvRow[]> {
  yield [HEADER];

  let lastLine: SettlementLineDetailRow | undefined;
  do {
    const query = selectSettlementLines(database, settlement.id);
    if (lastLine) {
      query.whereRaw('(settlement_lines.created_at, settlement_lines.id) > (?, ?)', [lastLine.created_at, lastLine.id]);
    }
    const lines: SettlementLineDetailRow[] = await query
      .orderBy(['settlement_lines.created_at', 'settlement_lines.id'])
      .limit(BATCH_SIZE);
    yield lines.map((line) => toCsvRow(line, settlement, config.CURRENCY));
    lastLine = lines.at(-1);
  } while (lastLine);
}
