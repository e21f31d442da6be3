import {
  markFailedBodySchema,
  markPaidBodySchema,
  markSettlementFailed,
  markSettlementPaid,
  retrySettlement,
  writeOffSettlement,
  type AdminSettlement,
} from '@halal/contracts/admin-settlements';
import { formatMoney } from '@halal/domain/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DialogForm, openConfirmation, openFormDialog } from '../../ui/dialogs.tsx';
import { TextField } from '../../ui/form/fields.tsx';

interface SettlementProps {
  settlement: AdminSettlement;
}

function describePayout({ netMinor, currency, businessName }: AdminSettlement): string {
  return `${formatMoney(netMinor, currency)} to ${businessName}`;
}

function MarkPaidForm({ settlement }: SettlementProps): ReactNode {
  const form = useForm({ resolver: zodResolver(markPaidBodySchema), defaultValues: { bankReference: '' } });
  return (
    <DialogForm
      form={form}
      description={`Do this once you have transferred ${describePayout(settlement)}. The owner is told, and it can't be undone.`}
      confirmLabel="Mark paid"
      successMessage="Marked as paid."
      action={(client, body) => markSettlementPaid(client, settlement.id, body)}
    >
      <TextField control={form.control} name="bankReference" label="Bank reference" hasInitialFocus />
    </DialogForm>
  );
}

function MarkFailedForm({ settlement }: SettlementProps): ReactNode {
  const form = useForm({ resolver: zodResolver(markFailedBodySchema), defaultValues: { reason: '' } });
  return (
    <DialogForm
      form={form}
      description={`The transfer of ${describePayout(settlement)} didn't arrive. You can retry it later.`}
      confirmLabel="Mark failed"
      isDestructive
      successMessage="Marked as failed."
      action={(client, body) => markSettlementFailed(client, settlement.id, body)}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        description="The owner reads this."
        hasInitialFocus
      />
    </DialogForm>
  );
}

function confirmRetry(settlement: AdminSettlement): void {
  openConfirmation({
    title: 'Retry this payout?',
    message: `${describePayout(settlement)} becomes due again, and is in the next export with the current payout account.`,
    confirmLabel: 'Retry payout',
    successMessage: 'The payout is due again.',
    action: (client) => retrySettlement(client, settlement.id),
  });
}

function confirmWriteOff({ id, netMinor, currency, businessName }: AdminSettlement): void {
  openConfirmation({
    title: 'Write off this balance?',
    message: `The former owner of ${businessName} owes ${formatMoney(-netMinor, currency)}. Writing it off can't be undone.`,
    confirmLabel: 'Write off',
    isDestructive: true,
    successMessage: 'Balance written off.',
    action: (client) => writeOffSettlement(client, id),
  });
}

export function SettlementActions({
  settlement,
  isInTable = false,
}: SettlementProps & { isInTable?: boolean }): ReactNode {
  const buttonProps = { variant: 'default', size: isInTable ? 'xs' : 'sm', flex: 'none' };
  return (
    <Group gap="xs" justify="flex-end" wrap="nowrap">
      {settlement.status === 'processing' && (
        <>
          <Button
            {...buttonProps}
            c="danger"
            onClick={() => openFormDialog('Mark as failed?', <MarkFailedForm settlement={settlement} />)}
          >
            Mark failed
          </Button>
          <Button
            {...buttonProps}
            variant={isInTable ? 'light' : 'filled'}
            onClick={() => openFormDialog('Mark as paid?', <MarkPaidForm settlement={settlement} />)}
          >
            Mark paid
          </Button>
        </>
      )}
      {settlement.status === 'failed' && (
        <Button {...buttonProps} onClick={() => confirmRetry(settlement)}>
          Retry payout
        </Button>
      )}
      {settlement.canWriteOff && (
        <Button {...buttonProps} c="danger" onClick={() => confirmWriteOff(settlement)}>
          Write off
        </Button>
      )}
    </Group>
  );
}
