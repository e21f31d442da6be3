import { requestCodeBodySchema, requestSignInCode } from '@halal/contracts/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useApiClient } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { Banner, ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { FormTextField } from '../../ui/text-field.tsx';
import { SIGN_IN_ERROR_TEXTS } from './error-texts.ts';
import { StepHeading } from './sign-in-layout.tsx';

interface EmailStepProps {
  /** The address of a sign-in that the user cancelled. */
  cancelledEmail: string | null;
  onCodeSent: (email: string) => void;
  onBrowse: () => void;
}

export function EmailStep({ cancelledEmail, onCodeSent, onBrowse }: EmailStepProps): ReactNode {
  const client = useApiClient();
  const form = useForm({
    resolver: zodResolver(requestCodeBodySchema),
    defaultValues: { email: cancelledEmail ?? '' },
  });
  const submit = useAction(
    () =>
      form.handleSubmit(async (body) => {
        await requestSignInCode(client, body);
        onCodeSent(body.email);
      })(),
    SIGN_IN_ERROR_TEXTS,
  );

  return (
    <>
      <StepHeading title="Sign in" message="We'll e-mail you a six-digit code." />
      {cancelledEmail !== null && !form.formState.isSubmitted && (
        <Banner message="Sign-in cancelled. You can ask for a new code." />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        icon={Mail}
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit.run()}
      />
      <ErrorBanner message={submit.errorText} />
      <Button label="Send code" isBusy={submit.isRunning} onPress={submit.run} />
      <Button label="Browse without an account" variant="plain" onPress={onBrowse} />
    </>
  );
}
