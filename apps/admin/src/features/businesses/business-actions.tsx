import {
  clearBusinessFlag,
  restoreBusiness,
  suspendBusiness,
  suspensionBodySchema,
  type AdminBusiness,
} from '@halal/contracts/admin-businesses';
import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Button, Group } from '@mantine/core';
import { Flag, Pencil } from 'lucide-react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Link } from 'react-router';
import { useAction } from '../../api/use-action.ts';
import { DialogForm, openConfirmation, openFormDialog } from '../../ui/dialogs.tsx';
import { TextField } from '../../ui/form/fields.tsx';

interface BusinessProps {
  business: AdminBusiness;
}

function SuspensionForm({ business }: BusinessProps): ReactNode {
  const form = useForm({ resolver: zodResolver(suspensionBodySchema), defaultValues: { reason: '' } });
  return (
    <DialogForm
      form={form}
      description={`${business.name} leaves the directory and can't be paid. Its settlements continue, and you can restore it at any time.`}
      confirmLabel="Suspend"
      isDestructive
      successMessage="Business suspended."
      action={(client, body) => suspendBusiness(client, business.id, body)}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        type="multiline"
        description="Kept in the audit log, and e-mailed to the owner if there is one."
        hasInitialFocus
      />
    </DialogForm>
  );
}

export function BusinessActions({ business }: BusinessProps): ReactNode {
  if (business.status !== 'approved' && business.status !== 'suspended') return null;

  const confirmRestore = (): void =>
    openConfirmation({
      title: 'Restore this business?',
      message: `${business.name} shows in the directory again.`,
      confirmLabel: 'Restore',
      successMessage: 'Business restored.',
      action: (client) => restoreBusiness(client, business.id),
    });

  return (
    <>
      {business.status === 'suspended' ? (
        <Button variant="default" onClick={confirmRestore}>
          Restore
        </Button>
      ) : (
        <Button
          variant="default"
          c="danger"
          onClick={() => openFormDialog('Suspend this business?', <SuspensionForm business={business} />)}
        >
          Suspend
        </Button>
      )}
      <Button component={Link} to={`/businesses/${business.id}/edit`} leftSection={<Pencil size={16} />}>
        Edit
      </Button>
    </>
  );
}

export function FlagAlert({ business }: BusinessProps): ReactNode {
  const runner = useAction();
  if (!business.reviewReason) return null;
  return (
    <Alert color="accent" radius="lg" icon={<Flag size={18} />} title="An import flagged this listing">
      <Group justify="space-between">
        {business.reviewReason}
        <Button
          variant="default"
          size="xs"
          loading={runner.isRunning}
          onClick={() => runner.run((client) => clearBusinessFlag(client, business.id), 'Flag cleared.')}
        >
          Clear flag
        </Button>
      </Group>
    </Alert>
  );
}
