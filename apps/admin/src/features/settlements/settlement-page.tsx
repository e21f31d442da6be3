import {
  getAdminSettlement,
  listAdminSettlementLines,
  revealSettlementPayoutDetails,
  type AdminSettlement,
} from '@halal/contracts/admin-settlements';
import type { SettlementLine } from '@halal/contracts/settlements';
import { formatMoney } from '@halal/domain/money';
import { formatFeeRate, formatPeriod } from '@halal/domain/settlements';
import { Anchor, Text } from '@mantine/core';
import { ReceiptText } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useRouteRecord } from '../../api/use-query.ts';
import { PagedTable, TitleCell, type Column } from '../../ui/data-table.tsx';
import { Fact, FactList } from '../../ui/fact-list.tsx';
import { Figure, FigureRow } from '../../ui/figure.tsx';
import { formatCount, formatDateTime } from '../../ui/format.ts';
import { Card, Columns, Page } from '../../ui/page.tsx';
import { EmptyState, RecordView } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { SETTLEMENT_STATUS_STYLES } from './labels.ts';
import { PayoutDetailsCard } from './payout-details-card.tsx';
import { SettlementActions } from './settlement-actions.tsx';

const PARENT_PAGE = { label: 'Settlements', to: '/settlements' };

interface SettlementProps {
  settlement: AdminSettlement;
}

function LinesTable({ settlement: { id, currency } }: SettlementProps): ReactNode {
  const list = usePagedQuery(['settlement-lines', id], (client, cursor) =>
    listAdminSettlementLines(client, id, { cursor }),
  );
  const columns: Column<SettlementLine>[] = [
    {
      header: 'Transaction',
      render: (line) => (
        <TitleCell
          title={`${line.kind === 'refund' ? 'Refund' : 'Payment'} ${line.confirmationCode}`}
          caption={formatDateTime(line.createdAt)}
        />
      ),
    },
    { header: 'Gross', kind: 'numeric', render: (line) => formatMoney(line.grossMinor, currency) },
    { header: 'Rate', kind: 'numeric', render: (line) => formatFeeRate(line.feeBasisPoints) },
    { header: 'Fee', kind: 'numeric', render: (line) => formatMoney(line.feeMinor, currency) },
    { header: 'Net', kind: 'numeric', render: (line) => <Text fw={700}>{formatMoney(line.netMinor, currency)}</Text> },
  ];
  return (
    <PagedTable
      title="Transactions"
      label="Transactions"
      list={list}
      columns={columns}
      getRowLink={({ transactionId }) => `/transactions?search=${transactionId}&open=${transactionId}`}
      emptyState={
        <EmptyState
          icon={ReceiptText}
          title="No transactions"
          description="Nothing was paid or refunded in this period."
        />
      }
    />
  );
}

function PayoutCard({ settlement }: SettlementProps): ReactNode {
  const { businessId, businessName, exportedAt, paidAt } = settlement;
  return (
    <Card title="Payout">
      <FactList>
        <Fact label="Business">
          <Anchor component={Link} to={`/businesses/${businessId}`}>
            {businessName}
          </Anchor>
        </Fact>
        <Fact label="Owner">{settlement.isPayeeDeparted && 'Has deleted their account'}</Fact>
        <Fact label="Period">{formatPeriod(settlement)}</Fact>
        <Fact label="Time zone">{settlement.timeZone}</Fact>
        <Fact label="Last exported">{exportedAt && formatDateTime(exportedAt)}</Fact>
        <Fact label="Paid">{paidAt && formatDateTime(paidAt)}</Fact>
        <Fact label="Bank reference">{settlement.bankReference}</Fact>
        <Fact label="Why it failed">{settlement.failureReason}</Fact>
        <Fact label="Account">{!settlement.hasPayoutDetails && 'None on file'}</Fact>
      </FactList>
    </Card>
  );
}

function SettlementView({ settlement }: SettlementProps): ReactNode {
  const { id, currency, paymentCount, refundCount } = settlement;
  return (
    <Page
      title={settlement.businessName}
      description={formatPeriod(settlement)}
      parent={PARENT_PAGE}
      badge={<StatusBadge {...SETTLEMENT_STATUS_STYLES[settlement.status]} />}
      actions={<SettlementActions settlement={settlement} />}
    >
      <FigureRow>
        <Figure label="Net" value={formatMoney(settlement.netMinor, currency)} caption="Gross minus the fee" />
        <Figure
          label="Gross"
          value={formatMoney(settlement.grossMinor, currency)}
          caption={`${formatCount(paymentCount, 'payment')}, ${formatCount(refundCount, 'refund')}`}
        />
        <Figure label="Fee" value={formatMoney(settlement.feeMinor, currency)} caption="Kept by the service" />
      </FigureRow>
      <Columns
        main={<LinesTable settlement={settlement} />}
        side={
          <>
            <PayoutCard settlement={settlement} />
            {settlement.hasPayoutDetails && (
              <PayoutDetailsCard reveal={(client) => revealSettlementPayoutDetails(client, id)} />
            )}
          </>
        }
      />
    </Page>
  );
}

export function SettlementPage(): ReactNode {
  const query = useRouteRecord('settlement', getAdminSettlement);
  return (
    <RecordView query={query} title="Settlement" parent={PARENT_PAGE}>
      {(settlement) => <SettlementView key={settlement.id} settlement={settlement} />}
    </RecordView>
  );
}
