import {
  adminTransactionsQuerySchema,
  listAdminTransactions,
  type AdminTransaction,
} from '@halal/contracts/admin-transactions';
import { formatMoney } from '@halal/domain/money';
import { Text } from '@mantine/core';
import { ReceiptText } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useDrawerState, useUrlFilters } from '../../api/use-url-state.ts';
import { PagedTable, TitleCell, type Column } from '../../ui/data-table.tsx';
import { DetailDrawer } from '../../ui/detail-drawer.tsx';
import { SearchFilter, SegmentFilter, SelectFilter } from '../../ui/filters.tsx';
import { formatDateTime } from '../../ui/format.ts';
import { Page } from '../../ui/page.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import {
  getPayeeName,
  getTransactionStatusStyle,
  TRANSACTION_STATUS_STYLES,
  TRANSACTION_TYPE_LABELS,
} from './labels.ts';
import { TransactionDetails } from './transaction-details.tsx';

const TYPE_FILTER_LABELS = { payment: 'Payments', donation: 'Donations' };

const COLUMNS: Column<AdminTransaction>[] = [
  { header: 'Paid to', render: (transaction) => <TitleCell title={getPayeeName(transaction)} /> },
  {
    header: 'Amount',
    kind: 'numeric',
    render: ({ amountMinor, currency }) => <Text fw={700}>{formatMoney(amountMinor, currency)}</Text>,
  },
  { header: 'Status', render: (transaction) => <StatusBadge {...getTransactionStatusStyle(transaction)} /> },
  { header: 'Type', render: ({ type }) => TRANSACTION_TYPE_LABELS[type] },
  { header: 'Code', kind: 'compact', render: ({ confirmationCode }) => <Text ff="monospace">{confirmationCode}</Text> },
  { header: 'Date', kind: 'numeric', render: ({ createdAt }) => formatDateTime(createdAt) },
];

export function TransactionsPage(): ReactNode {
  const { filters, setFilters, clearFilters } = useUrlFilters(adminTransactionsQuerySchema);
  const { getDrawerLink } = useDrawerState();
  const list = usePagedQuery(['transactions', filters], (client) => listAdminTransactions(client, filters));
  const isFiltered = Boolean(filters.search ?? filters.status ?? filters.type);

  return (
    <Page title="Transactions" description="Every payment and donation, newest first.">
      <PagedTable
        label="Transactions"
        list={list}
        columns={COLUMNS}
        isDense
        getRowLink={({ id }) => getDrawerLink(id)}
        onClearFilters={isFiltered ? clearFilters : undefined}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title="No transactions yet"
            description="They appear here as soon as members pay or donate in the app."
          />
        }
        toolbar={
          <>
            <SegmentFilter
              label="Type"
              anyLabel="All"
              options={TYPE_FILTER_LABELS}
              value={filters.type}
              onChange={(type) => setFilters({ type })}
            />
            <SearchFilter
              label="Search by id or confirmation code"
              value={filters.search}
              onChange={(search) => setFilters({ search })}
            />
            <SelectFilter
              label="Status"
              anyLabel="Any status"
              options={TRANSACTION_STATUS_STYLES}
              value={filters.status}
              onChange={(status) => setFilters({ status })}
            />
          </>
        }
      />
      <DetailDrawer title="Transaction">{(id) => <TransactionDetails id={id} />}</DetailDrawer>
    </Page>
  );
}
