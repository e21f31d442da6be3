import { requestSignInCode, SIGN_IN_CODE_LENGTH, signInCodeSchema, verifySignInCode } from '@halal/contracts/auth';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { showToast } from '../../ui/toast.tsx';
import { CodeField } from './code-field.tsx';
import { SIGN_IN_ERROR_TEXTS } from './error-texts.ts';
import { getSessionStore } from './session-store.ts';
import { StepHeading } from './sign-in-layout.tsx';

export function CodeStep({ email, onCancel }: { email: string; onCancel: () => void }): ReactNode {
  const { client, services } = useUserScope();
  const [code, setCode] = useState('');
  const [fieldError, setFieldError] = useState<string>();

  const verify = useAction(async (typedCode: string) => {
    const validationError = signInCodeSchema.safeParse(typedCode).error;
    setFieldError(validationError?.issues[0]?.message);
    if (validationError) return;
    getSessionStore(services).setState({ session: await verifySignInCode(client, { email, code: typedCode }) });
  }, SIGN_IN_ERROR_TEXTS);

  const resend = useAction(async () => {
    await requestSignInCode(client, { email });
    setCode('');
    verify.clearError();
    showToast(services, 'We sent you a new code.');
  }, SIGN_IN_ERROR_TEXTS);

  function handleCodeChange(typedCode: string): void {
    setCode(typedCode);
    if (typedCode.length === SIGN_IN_CODE_LENGTH && typedCode !== code) void verify.run(typedCode);
  }

  return (
    <>
      <StepHeading title="Check your e-mail" message={`We sent a code to ${email}. It works for 10 minutes.`} />
      <CodeField value={code} error={fieldError ?? verify.errorText ?? undefined} onChange={handleCodeChange} />
      <ErrorBanner message={resend.errorText} />
      <Button label="Continue" isBusy={verify.isRunning} onPress={() => verify.run(code)} />
      <Row isWrapping style={styles.actions}>
        <Button label="Cancel" variant="plain" isCompact onPress={onCancel} />
        <Button label="Send a new code" variant="plain" isCompact isBusy={resend.isRunning} onPress={resend.run} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'space-between' } });
