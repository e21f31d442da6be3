import {
  exportPayoutsDue,
  getPayoutSummary,
  listAdminSettlements,
  settlementFilterSchema,
  type AdminSettlement,
  type PayoutSummary,
} from '@halal/contracts/admin-settlements';
import { idSchema } from '@halal/contracts/common';
import { formatMoney } from '@halal/domain/money';
import { formatPeriod } from '@halal/domain/settlements';
import { getLocalDate } from '@halal/domain/time';
import { Badge, Button, Group, Text } from '@mantine/core';
import { Download, Landmark, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { saveFile } from '../../api/download.ts';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useQuery } from '../../api/use-query.ts';
import { useUrlFilters } from '../../api/use-url-state.ts';
import { PagedTable, TitleCell, type Column } from '../../ui/data-table.tsx';
import { openConfirmation } from '../../ui/dialogs.tsx';
import { Figure, FigureRow, FigureRowSkeleton } from '../../ui/figure.tsx';
import { SegmentFilter } from '../../ui/filters.tsx';
import { formatCount } from '../../ui/format.ts';
import { Page } from '../../ui/page.tsx';
import { EmptyState, QueryView } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { SETTLEMENT_STATUS_STYLES } from './labels.ts';
import { SettlementActions } from './settlement-actions.tsx';

const FILTER_OPTIONS = { ...SETTLEMENT_STATUS_STYLES, negative: 'In debt', all: 'All' };

const filtersSchema = z.object({
  status: z.enum([...settlementFilterSchema.options, 'all']).default('processing'),
  businessId: idSchema.optional(),
});

const COLUMNS: Column<AdminSettlement>[] = [
  {
    header: 'Business',
    render: (settlement) => <TitleCell title={settlement.businessName} caption={formatPeriod(settlement)} />,
  },
  { header: 'Gross', kind: 'numeric', render: ({ grossMinor, currency }) => formatMoney(grossMinor, currency) },
  { header: 'Fee', kind: 'numeric', render: ({ feeMinor, currency }) => formatMoney(feeMinor, currency) },
  {
    header: 'Net',
    kind: 'numeric',
    render: ({ netMinor, currency }) => <Text fw={700}>{formatMoney(netMinor, currency)}</Text>,
  },
  {
    header: 'Status',
    render: ({ status, exportedAt, hasPayoutDetails }) => (
      <Group gap={4}>
        <StatusBadge {...SETTLEMENT_STATUS_STYLES[status]} />
        {status === 'processing' && exportedAt && <Badge color="neutral">Exported</Badge>}
        {status === 'processing' && !hasPayoutDetails && <Badge color="danger">No account</Badge>}
      </Group>
    ),
  },
  {
    header: 'Actions',
    kind: 'actions',
    render: (settlement) => <SettlementActions settlement={settlement} isInTable />,
  },
];

function confirmExport({ dueCount }: PayoutSummary): void {
  openConfirmation({
    title: `Export ${formatCount(dueCount, 'payout')}?`,
    message:
      "The file holds full bank details, so the export is recorded in the audit log. A payout stays in every export until it is marked paid: don't transfer it twice.",
    confirmLabel: 'Download CSV',
    action: async (client) => {
      const content = await exportPayoutsDue(client);
      saveFile(content, `payouts-${getLocalDate(new Date(), 'UTC')}.csv`);
    },
  });
}

function SummaryHero({ dueCount, dueMinor, failedCount, failedMinor, currency }: PayoutSummary): ReactNode {
  return (
    <FigureRow>
      <Figure
        label="Due to businesses"
        value={formatMoney(dueMinor, currency)}
        caption={formatCount(dueCount, 'payout')}
      />
      <Figure
        label="Failed transfers"
        value={formatMoney(failedMinor, currency)}
        caption={formatCount(failedCount, 'payout')}
      />
    </FigureRow>
  );
}

export function SettlementsPage(): ReactNode {
  const { filters, setFilters } = useUrlFilters(filtersSchema);
  const { status, businessId } = filters;
  const summaryQuery = useQuery(['payout-summary'], getPayoutSummary);
  const summary = summaryQuery.data;
  const list = usePagedQuery(['settlements', filters], (client, cursor) =>
    listAdminSettlements(client, { status: status === 'all' ? undefined : status, businessId, cursor }),
  );

  return (
    <Page
      title="Settlements"
      description="Export what is due, transfer it at the bank, then mark each payout."
      actions={
        <Button
          leftSection={<Download size={16} />}
          disabled={!summary?.dueCount}
          onClick={() => summary && confirmExport(summary)}
        >
          Export payouts due
        </Button>
      }
    >
      <QueryView query={summaryQuery} skeleton={<FigureRowSkeleton />} isSection>
        {(loadedSummary) => <SummaryHero {...loadedSummary} />}
      </QueryView>
      <PagedTable
        label="Settlements"
        list={list}
        columns={COLUMNS}
        getRowLink={({ id }) => `/settlements/${id}`}
        emptyState={
          <EmptyState
            icon={Landmark}
            title={status === 'processing' ? 'No payouts due' : 'No such settlements'}
            description="A business's week closes on Monday, and its payout is due from then."
          />
        }
        toolbar={
          <>
            <SegmentFilter
              label="Status"
              options={FILTER_OPTIONS}
              value={status}
              onChange={(value) => setFilters({ status: value })}
            />
            {businessId && (
              <Button
                variant="light"
                rightSection={<X size={14} />}
                onClick={() => setFilters({ businessId: undefined })}
              >
                One business only
              </Button>
            )}
          </>
        }
      />
    </Page>
  );
}
