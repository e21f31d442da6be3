import type { ApiClient } from '@halal/contracts/client';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { modals, useModals } from '@mantine/modals';
import type { ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useAction, type ActionRunner } from '../api/use-action.ts';
import { SubmitButton } from './form/submit-button.tsx';
import { ErrorAlert } from './states.tsx';

interface DialogButtonProps {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface ConfirmationProps extends DialogButtonProps {
  message: ReactNode;
  successMessage?: string;
  action: (client: ApiClient) => Promise<unknown>;
}

/** Returns a function that closes this dialog only: by the time its request ends, another one may be open. */
function useCloseDialog(): () => void {
  const dialogId = useModals().modals.at(-1)?.id;
  return () => dialogId && modals.close(dialogId);
}

function DialogFooter({
  confirmLabel,
  isDestructive,
  runner,
}: DialogButtonProps & { runner: ActionRunner }): ReactNode {
  const closeDialog = useCloseDialog();
  return (
    <>
      {runner.errorMessage && <ErrorAlert>{runner.errorMessage}</ErrorAlert>}
      <Group justify="flex-end" gap="xs" mt={4}>
        <Button variant="default" onClick={closeDialog}>
          Cancel
        </Button>
        <SubmitButton color={isDestructive ? 'danger' : 'brand'} loading={runner.isRunning}>
          {confirmLabel}
        </SubmitButton>
      </Group>
    </>
  );
}

function Confirmation({ message, successMessage, action, ...buttonProps }: ConfirmationProps): ReactNode {
  const runner = useAction('inline');
  const closeDialog = useCloseDialog();
  return (
    <form
      onSubmit={async (event) => {
        event.preventDefault();
        if (await runner.run(action, successMessage)) closeDialog();
      }}
    >
      <Stack>
        <Text>{message}</Text>
        <DialogFooter runner={runner} {...buttonProps} />
      </Stack>
    </form>
  );
}

/** Asks before running `action`. The dialog stays open, with the reason, when the server refuses. */
export function openConfirmation({ title, ...props }: ConfirmationProps & { title: string }): void {
  modals.open({ title, children: <Confirmation {...props} /> });
}

/** Opens a dialog around a `DialogForm`. Neither a click outside nor Escape discards what was typed into it. */
export function openFormDialog(title: string, form: ReactNode, size: 'md' | 'lg' = 'md'): void {
  modals.open({ title, children: form, size, closeOnClickOutside: false, closeOnEscape: false });
}

interface DialogFormProps<Input extends FieldValues, Output> extends DialogButtonProps {
  form: UseFormReturn<Input, unknown, Output>;
  description?: ReactNode;
  successMessage: string;
  action: (client: ApiClient, values: Output) => Promise<unknown>;
  children: ReactNode;
}

export function DialogForm<Input extends FieldValues, Output>({
  form,
  description,
  successMessage,
  action,
  children,
  ...buttonProps
}: DialogFormProps<Input, Output>): ReactNode {
  const runner = useAction('inline');
  const closeDialog = useCloseDialog();
  const { isDirty } = form.formState;
  useWindowEvent('keydown', ({ key }) => {
    if (key === 'Escape' && !isDirty) closeDialog();
  });

  const submitForm = form.handleSubmit(async (values) => {
    if (await runner.run((client) => action(client, values), successMessage)) closeDialog();
  });
  return (
    <form noValidate onSubmit={submitForm}>
      <Stack>
        {description && <Text c="dimmed">{description}</Text>}
        <FormProvider {...form}>{children}</FormProvider>
        <DialogFooter runner={runner} {...buttonProps} />
      </Stack>
    </form>
  );
}
