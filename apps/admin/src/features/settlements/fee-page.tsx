import {
  getFeeRate,
  listFeeRateChanges,
  setFeeRate,
  setFeeRateBodySchema,
  type FeeRateChange,
} from '@halal/contracts/admin-settlements';
import { DEFAULT_FEE_BASIS_POINTS, formatFeeRate } from '@halal/domain/settlements';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Text } from '@mantine/core';
import { Percent } from 'lucide-react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useQuery } from '../../api/use-query.ts';
import { PagedTable, type Column } from '../../ui/data-table.tsx';
import { DialogForm, openFormDialog } from '../../ui/dialogs.tsx';
import { Figure, FigureRow, FigureRowSkeleton } from '../../ui/figure.tsx';
import { TextField } from '../../ui/form/fields.tsx';
import { formatDateTime } from '../../ui/format.ts';
import { Page } from '../../ui/page.tsx';
import { EmptyState, QueryView } from '../../ui/states.tsx';

const BASIS_POINTS_PER_PERCENT = 100;

const feeFormSchema = z.object({
  basisPoints: z
    .string()
    .trim()
    .regex(/^\d+([.,]\d{1,2})?$/, 'Enter a percentage with at most two decimals, like 2.5.')
    .transform((text) => Math.round(Number(text.replace(',', '.')) * BASIS_POINTS_PER_PERCENT))
    .pipe(setFeeRateBodySchema.shape.basisPoints),
});

const COLUMNS: Column<FeeRateChange>[] = [
  { header: 'Fee', render: ({ basisPoints }) => <Text fw={700}>{formatFeeRate(basisPoints)}</Text> },
  { header: 'Set by', render: ({ adminEmail }) => adminEmail ?? 'A former administrator' },
  { header: 'From', kind: 'numeric', render: ({ createdAt }) => formatDateTime(createdAt) },
];

function FeeForm(): ReactNode {
  const form = useForm({ resolver: zodResolver(feeFormSchema), defaultValues: { basisPoints: '' } });
  return (
    <DialogForm
      form={form}
      description="It applies to every business, for payments from now on. Earlier payments keep their fee."
      confirmLabel="Change fee"
      successMessage="Fee changed."
      action={setFeeRate}
    >
      <TextField control={form.control} name="basisPoints" label="New fee (%)" inputMode="decimal" hasInitialFocus />
    </DialogForm>
  );
}

export function FeePage(): ReactNode {
  const rateQuery = useQuery(['fee-rate'], getFeeRate);
  const list = usePagedQuery(['fee-rate-changes'], (client, cursor) => listFeeRateChanges(client, { cursor }));
  return (
    <Page
      title="Fee"
      description="The share of each payment that the service keeps."
      actions={<Button onClick={() => openFormDialog('Change the fee', <FeeForm />)}>Change fee</Button>}
    >
      <QueryView query={rateQuery} skeleton={<FigureRowSkeleton />} isSection>
        {({ basisPoints }) => (
          <FigureRow>
            <Figure
              label="Current fee"
              value={formatFeeRate(basisPoints)}
              caption="Returned when a payment is refunded. Donations carry no fee."
            />
          </FigureRow>
        )}
      </QueryView>
      <PagedTable
        title="History"
        label="Fee history"
        list={list}
        columns={COLUMNS}
        isDense
        emptyState={
          <EmptyState
            icon={Percent}
            title="No changes yet"
            description={`The fee has been ${formatFeeRate(DEFAULT_FEE_BASIS_POINTS)} from the start.`}
          />
        }
      />
    </Page>
  );
}
