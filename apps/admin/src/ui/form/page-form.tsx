import type { ApiClient } from '@halal/contracts/client';
import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useCallback, useRef, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Link, useBeforeUnload, useBlocker, useNavigate } from 'react-router';
import { useAction } from '../../api/use-action.ts';
import { ErrorAlert } from '../states.tsx';
import classes from './page-form.module.css';
import { SubmitButton } from './submit-button.tsx';

interface PageFormProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  successMessage: string;
  cancelPath: string;
  /** Resolves with the path to show next. */
  action: (client: ApiClient, values: Output) => Promise<string>;
  children: ReactNode;
}

/** A full-page form with pinned buttons, which asks before its edits are discarded. */
export function PageForm<Input extends FieldValues, Output>(props: PageFormProps<Input, Output>): ReactNode {
  const { form, submitLabel, successMessage, cancelPath, action, children } = props;
  const { isDirty } = form.formState;
  const navigate = useNavigate();
  const runner = useAction('inline');
  const isSavedRef = useRef(false);
  const blocker = useBlocker(() => isDirty && !isSavedRef.current);
  useBeforeUnload(
    useCallback(
      (event) => {
        if (isDirty) event.preventDefault();
      },
      [isDirty],
    ),
  );

  async function saveValues(values: Output): Promise<void> {
    await runner.run(async (client) => {
      const nextPath = await action(client, values);
      isSavedRef.current = true;
      await navigate(nextPath, { replace: true });
    }, successMessage);
  }

  return (
    <>
      <form noValidate onSubmit={(event) => form.handleSubmit(saveValues)(event)}>
        <Stack gap="lg">
          <FormProvider {...form}>{children}</FormProvider>
          <Stack className={classes.footer} gap="sm">
            {runner.errorMessage && <ErrorAlert>{runner.errorMessage}</ErrorAlert>}
            <Group justify="flex-end" gap="xs">
              <Button component={Link} to={cancelPath} variant="default">
                Cancel
              </Button>
              <SubmitButton loading={runner.isRunning}>{submitLabel}</SubmitButton>
            </Group>
          </Stack>
        </Stack>
      </form>
      <Modal opened={blocker.state === 'blocked'} onClose={() => blocker.reset?.()} title="Discard your changes?">
        <Text>What you entered on this page hasn't been saved.</Text>
        <Group justify="flex-end" gap="xs" mt="lg">
          <Button variant="default" data-autofocus onClick={() => blocker.reset?.()}>
            Keep editing
          </Button>
          <Button color="danger" onClick={() => blocker.proceed?.()}>
            Discard
          </Button>
        </Group>
      </Modal>
    </>
  );
}
