import { deleteAccount, deleteAccountBodySchema } from '@halal/contracts/account';
import { requestSignInCode } from '@halal/contracts/auth';
import { useState, type ReactNode } from 'react';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { showToast } from '../../ui/toast.tsx';
import { CodeField } from '../auth/code-field.tsx';
import { CODE_ERROR_TEXTS } from '../auth/error-texts.ts';
import { signOut } from '../auth/session.ts';
import { StepHeading } from '../auth/sign-in-layout.tsx';

/** Unlike sign-in, the sixth digit does not submit: an autofilled code must not delete an account by itself. */
export function DeletionCodeStep({ email }: { email: string }): ReactNode {
  const scope = useUserScope();
  const [code, setCode] = useState('');
  const [fieldError, setFieldError] = useState<string>();

  const submit = useAction(async () => {
    const { data: body, error } = deleteAccountBodySchema.safeParse({ code });
    setFieldError(error?.issues[0]?.message);
    if (!body) return;
    await deleteAccount(scope.client, body);
    signOut(scope);
    showToast(scope.services, 'Your account has been deleted.');
  }, CODE_ERROR_TEXTS);

  const resend = useAction(async () => {
    await requestSignInCode(scope.client, { email });
    setCode('');
    submit.clearError();
    showToast(scope.services, 'We sent you a new code.');
  });

  return (
    <Screen
      title="Delete account"
      footer={<Button label="Delete my account" variant="danger" isBusy={submit.isRunning} onPress={submit.run} />}
    >
      <StepHeading
        title="Confirm it's you"
        message={`Enter the code that we sent to ${email}. Your account is then deleted for good.`}
      />
      <CodeField value={code} error={fieldError ?? submit.errorText ?? undefined} onChange={setCode} />
      <ErrorBanner message={resend.errorText} />
      <Button label="Send a new code" variant="plain" isCompact isBusy={resend.isRunning} onPress={resend.run} />
    </Screen>
  );
}
