import { formatDecimalAmount } from '@halal/domain/money';
import type { Context } from '../../infrastructure/context.ts';
import type { CsvRow } from '../../infrastructure/csv.ts';
import { queryRows, type Database } from '../../infrastructure/database.ts';
import type { SettlementDetailRow, SettlementLineDetailRow } from './rows.ts';

export const BATCH_SIZE = 2000;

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

interface StatementLineRow extends Pick<
  SettlementLineDetailRow,
  'id' | 'transaction_id' | 'kind' | 'gross_minor' | 'fee_minor' | 'confirmation_code'
> {
  local_date: string;
  local_time: string;
}

/** PostgreSQL formats the local times, because doing it with `Intl` takes half of an export's processor time. */
function listLinesAfter(
  database: Database,
  settlement: SettlementDetailRow,
  lastLineId: string | undefined,
): Promise<StatementLineRow[]> {
  const afterLastLine =
    'and (lines.created_at, lines.id) > (select created_at, id from settlement_lines where id = :lastLineId)';
  return queryRows<StatementLineRow>(
    database,
    `select lines.id, transaction_id, kind, gross_minor, fee_minor, confirmation_code,
       timezone(:timeZone, lines.created_at)::date as local_date,
       to_char(timezone(:timeZone, lines.created_at), 'HH24":"MI') as local_time
     from settlement_lines as lines join transactions on transactions.id = transaction_id
     where settlement_id = :settlementId ${lastLineId ? afterLastLine : ''}
     order by lines.created_at, lines.id limit :batchSize`,
    {
      settlementId: settlement.id,
      timeZone: settlement.time_zone,
      lastLineId: lastLineId ?? null,
      batchSize: BATCH_SIZE,
    },
  );
}

function toCsvRow(line: StatementLineRow, businessName: string, currency: string): CsvRow {
  return [
    businessName,
    line.local_date,
    line.local_time,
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
  let lastLineId: string | undefined;
  do {
    const lines = await listLinesAfter(database, settlement, lastLineId);
    yield lines.map((line) => toCsvRow(line, settlement.business_name, config.CURRENCY));
    lastLineId = lines.at(-1)?.id;
  } while (lastLineId);
}
