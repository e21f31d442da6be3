import { causeBodySchema, createCause, updateCause } from '@halal/contracts/admin-causes';
import { amountMinorSchema, createAmountTextSchema } from '@halal/contracts/amounts';
import type { Cause } from '@halal/contracts/causes';
import { formatDecimalAmount } from '@halal/domain/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { Input } from '@mantine/core';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { DialogForm } from '../../ui/dialogs.tsx';
import { CheckboxField, TextField } from '../../ui/form/fields.tsx';
import { PhotosField } from '../../ui/form/photos-field.tsx';

/** Edits `cause`, or creates a cause without it. */
export function CauseForm({ cause, currency }: { cause?: Cause; currency: string }): ReactNode {
  const form = useForm({
    resolver: zodResolver(
      causeBodySchema.extend({ goalMinor: createAmountTextSchema(currency).pipe(amountMinorSchema) }),
    ),
    defaultValues: cause
      ? { ...cause, goalMinor: formatDecimalAmount(cause.goalMinor, currency) }
      : { title: '', description: '', photo: null, goalMinor: '', isActive: true },
  });
  const { control } = form;

  return (
    <DialogForm
      form={form}
      confirmLabel={cause ? 'Save changes' : 'Create cause'}
      successMessage={cause ? 'Changes saved.' : 'Cause created.'}
      // An edit leaves `isActive` out, so that it cannot undo another administrator's deactivation.
      action={(client, body) =>
        cause ? updateCause(client, cause.id, { ...body, isActive: undefined }) : createCause(client, body)
      }
    >
      <TextField control={control} name="title" label="Title" hasInitialFocus />
      <TextField control={control} name="description" label="Description" type="multiline" />
      <TextField
        control={control}
        name="goalMinor"
        label={`Goal (${currency})`}
        inputMode="decimal"
        description="A cause can raise more than its goal."
      />
      <Controller
        control={control}
        name="photo"
        render={({ field }) => (
          <Input.Wrapper label="Photo" labelElement="div">
            <PhotosField
              paths={field.value ? [field.value] : []}
              maxCount={1}
              onChange={([path]) => field.onChange(path ?? null)}
            />
          </Input.Wrapper>
        )}
      />
      {!cause && <CheckboxField control={control} name="isActive" label="Take donations at once" />}
    </DialogForm>
  );
}
