import { getSystemHealth, type SystemHealth } from '@halal/contracts/admin-overview';
import { Anchor, Box, Code, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useQuery } from '../../api/use-query.ts';
import { formatAge, formatCount, formatDateTime } from '../../ui/format.ts';
import { Card, CardRow } from '../../ui/page.tsx';
import { QueryView, RowsSkeleton } from '../../ui/states.tsx';
import { StatusBadge, type StatusStyle } from '../../ui/status-badge.tsx';
import { formatQueueCount, useQueues } from './queues.ts';

function HealthRow({
  title,
  status,
  children,
}: {
  title: string;
  status: StatusStyle;
  children: ReactNode;
}): ReactNode {
  return (
    <CardRow align="flex-start" wrap="wrap">
      <Text fw={600} w={200}>
        {title}
      </Text>
      <Box flex="1 1 280px" miw={0} c="dimmed">
        {children}
      </Box>
      <StatusBadge {...status} />
    </CardRow>
  );
}

function getLedgerStatus(ledger: SystemHealth['ledger']): StatusStyle {
  if (!ledger) return { label: 'Not checked yet', tone: 'neutral' };
  if (ledger.mismatchCount > 0)
    return { label: formatCount(ledger.mismatchCount, 'mismatch', 'mismatches'), tone: 'danger' };
  return ledger.isOverdue ? { label: 'Check overdue', tone: 'accent' } : { label: 'Balanced', tone: 'brand' };
}

function LedgerRow({ ledger }: Pick<SystemHealth, 'ledger'>): ReactNode {
  return (
    <HealthRow title="Ledger" status={getLedgerStatus(ledger)}>
      {ledger
        ? `Money and points were last checked on ${formatDateTime(ledger.verifiedAt)}.`
        : 'Money and points are checked every night.'}
      {ledger && ledger.mismatchCount > 0 && (
        <Code block mt="xs" style={{ whiteSpace: 'pre-wrap' }}>
          {ledger.mismatches.join('\n')}
        </Code>
      )}
    </HealthRow>
  );
}

function FailedJobsRow({ failedJobs }: Pick<SystemHealth, 'failedJobs'>): ReactNode {
  const failureCount = failedJobs.reduce((sum, job) => sum + job.count, 0);
  if (failureCount === 0) {
    return (
      <HealthRow title="Background jobs" status={{ label: 'No failures', tone: 'brand' }}>
        No job has failed in the last 7 days.
      </HealthRow>
    );
  }
  return (
    <HealthRow title="Background jobs" status={{ label: `${failureCount} failed`, tone: 'danger' }}>
      {failedJobs.map(({ name, count, lastFailedAt, lastError }) => (
        <Box key={name} mb={4}>
          <Code>{name}</Code> failed {formatCount(count, 'time')}, last on {formatDateTime(lastFailedAt)}.
          <Text size="xs">{lastError}</Text>
        </Box>
      ))}
    </HealthRow>
  );
}

function StaleTransactionsRow(): ReactNode {
  const queue = useQueues().data?.staleTransactions;
  if (!queue) return null;
  if (!queue.oldestAt) {
    return (
      <HealthRow title="Pending transactions" status={{ label: 'None stuck', tone: 'brand' }}>
        The payment backend has answered for every charge in time.
      </HealthRow>
    );
  }
  return (
    <HealthRow
      title="Pending transactions"
      status={{ label: `${formatQueueCount(queue.count)} stuck`, tone: 'danger' }}
    >
      The oldest has waited {formatAge(queue.oldestAt)} for the payment backend.{' '}
      <Anchor component={Link} to="/transactions?status=stale" underline="always">
        See stuck transactions
      </Anchor>
    </HealthRow>
  );
}

export function HealthCard(): ReactNode {
  const query = useQuery(['health'], getSystemHealth);
  return (
    <Card title="System health" isFlush>
      <QueryView query={query} skeleton={<RowsSkeleton />} isSection>
        {({ ledger, failedJobs }) => (
          <>
            <LedgerRow ledger={ledger} />
            <FailedJobsRow failedJobs={failedJobs} />
            <StaleTransactionsRow />
          </>
        )}
      </QueryView>
    </Card>
  );
}
