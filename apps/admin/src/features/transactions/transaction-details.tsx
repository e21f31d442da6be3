import {
  listAdminTransactions,
  refundTransaction,
  requestReconciliation,
  type AdminTransaction,
} from '@halal/contracts/admin-transactions';
import { ApiError, type ApiClient } from '@halal/contracts/client';
import { formatMoney } from '@halal/domain/money';
import { Anchor, Button, Code, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useAction } from '../../api/use-action.ts';
import { useQuery } from '../../api/use-query.ts';
import { openConfirmation } from '../../ui/dialogs.tsx';
import { Fact, FactList } from '../../ui/fact-list.tsx';
import { formatDateTime } from '../../ui/format.ts';
import { StarPattern } from '../../ui/star.tsx';
import { LinesSkeleton, QueryView } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import {
  FAILURE_LABELS,
  getPayeeName,
  getTransactionStatusStyle,
  isRefundPending,
  REFUND_REASON_LABELS,
  TRANSACTION_TYPE_LABELS,
} from './labels.ts';

const REFUND_POLL_INTERVAL_MS = 2000;

async function findTransaction(client: ApiClient, id: string): Promise<AdminTransaction> {
  const transaction = (await listAdminTransactions(client, { search: id })).items.find((item) => item.id === id);
  if (!transaction) throw new ApiError(404, 'not_found', `Transaction ${id} does not exist`);
  return transaction;
}

function confirmRefund(transaction: AdminTransaction): void {
  const amount = formatMoney(transaction.amountMinor, transaction.currency);
  const effect = transaction.business ? "the business's next settlement" : "the cause's total";
  openConfirmation({
    title: `Refund ${amount}?`,
    message: `The payer gets the full amount back and loses the points it earned. It comes off ${effect}. This can't be undone.`,
    confirmLabel: 'Refund',
    isDestructive: true,
    successMessage: 'Refund requested.',
    action: (client) => refundTransaction(client, transaction.id),
  });
}

function TransactionView({ transaction }: { transaction: AdminTransaction }): ReactNode {
  const { id, status, business, refund, failureReason, succeededAt, processorRef } = transaction;
  const runner = useAction();
  return (
    <Stack>
      <StarPattern p="lg" bdrs={22}>
        <Text>
          {TRANSACTION_TYPE_LABELS[transaction.type]} to {getPayeeName(transaction)}
        </Text>
        <Text fz={40} fw={800} lh={1.2}>
          {formatMoney(transaction.amountMinor, transaction.currency)}
        </Text>
      </StarPattern>
      <FactList>
        <Fact label="Status">
          <StatusBadge {...getTransactionStatusStyle(transaction)} />
        </Fact>
        <Fact label="Why it failed">{failureReason && FAILURE_LABELS[failureReason]}</Fact>
        <Fact label="Business">
          {business && (
            <Anchor component={Link} to={`/businesses/${business.id}`}>
              {business.name}
            </Anchor>
          )}
        </Fact>
        <Fact label="Confirmation code">{transaction.confirmationCode}</Fact>
        <Fact label="Points earned">{succeededAt && transaction.pointsAwarded}</Fact>
        <Fact label="Started">{formatDateTime(transaction.createdAt)}</Fact>
        <Fact label="Succeeded">{succeededAt && formatDateTime(succeededAt)}</Fact>
        <Fact label="Refund">
          {refund &&
            `${REFUND_REASON_LABELS[refund.reason]}\n${formatDateTime(refund.refundedAt ?? refund.requestedAt)}`}
        </Fact>
        <Fact label="Transaction id">
          <Code>{id}</Code>
        </Fact>
        <Fact label="Backend reference">{processorRef && <Code>{processorRef}</Code>}</Fact>
      </FactList>
      <Group gap="xs">
        {status === 'succeeded' && !refund && (
          <Button variant="default" c="danger" onClick={() => confirmRefund(transaction)}>
            Refund
          </Button>
        )}
        {!refund?.refundedAt && (
          <Button
            variant="default"
            loading={runner.isRunning}
            onClick={() =>
              runner.run((client) => requestReconciliation(client, id), 'Checked with the payment backend.')
            }
          >
            Check with backend
          </Button>
        )}
      </Group>
    </Stack>
  );
}

export function TransactionDetails({ id }: { id: string }): ReactNode {
  const query = useQuery(['transaction', id], (client) => findTransaction(client, id), {
    refreshInterval: (latest) => (latest && isRefundPending(latest) ? REFUND_POLL_INTERVAL_MS : 0),
  });
  return (
    <QueryView query={query} skeleton={<LinesSkeleton />}>
      {(transaction) => <TransactionView transaction={transaction} />}
    </QueryView>
  );
}
