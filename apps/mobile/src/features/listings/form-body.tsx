import { useState, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { ErrorTexts } from '../../data/error-text.ts';
import { useAction } from '../../data/use-action.ts';
import { ScreenBody } from '../../ui/screen.tsx';
import { SubmitFooter } from '../../ui/submit-footer.tsx';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { PendingUploadCountContext } from './fields/form-upload-field.tsx';

interface FormBodyProps<Values extends FieldValues, Result> {
  form: UseFormReturn<Values>;
  submitLabel: string;
  onSubmit: (values: Values) => Promise<Result> | Result;
  /** Navigates away after `onSubmit` has succeeded. */
  onDone: (result: Result) => void;
  errorTexts?: ErrorTexts;
  /** The values are kept on the phone: submitting needs no connection, and leaving discards nothing. */
  isDraft?: boolean;
  children: ReactNode;
}

/** The body of an owner's form: its fields, a pinned submit button with its errors, and the discard prompt. */
export function FormBody<Values extends FieldValues, Result>({
  form,
  submitLabel,
  onSubmit,
  onDone,
  errorTexts,
  isDraft = false,
  children,
}: FormBodyProps<Values, Result>): ReactNode {
  const { isDirty, errors } = useFormState({ control: form.control });
  const [pendingUploadCount, setPendingUploadCount] = useState(0);
  const hasPendingUploads = pendingUploadCount > 0;
  const leaveScreen = useDiscardGuard(hasPendingUploads || (isDirty && !isDraft));

  async function saveValues(values: Values): Promise<void> {
    const result = await onSubmit(values);
    leaveScreen(() => onDone(result));
  }
  const submit = useAction(() => form.handleSubmit(saveValues)(), errorTexts);

  const footer = (
    <SubmitFooter
      label={submitLabel}
      action={submit}
      offlinePurpose={isDraft ? null : 'save'}
      hasPendingUploads={hasPendingUploads}
      hasFieldErrors={Object.keys(errors).length > 0}
    />
  );

  return (
    <FormProvider {...form}>
      <PendingUploadCountContext value={setPendingUploadCount}>
        <ScreenBody footer={footer}>{children}</ScreenBody>
      </PendingUploadCountContext>
    </FormProvider>
  );
}
