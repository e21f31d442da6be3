import { requestSignInCode } from '@halal/contracts/auth';
import { useState, type ReactNode } from 'react';
import { useApiClient } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { useIsOnline } from '../../device/hooks.ts';
import { ErrorBanner, OfflineBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useCurrentUser } from '../auth/session.ts';
import { DeletionCodeStep } from './deletion-code-step.tsx';
import { DeletionSummary } from './deletion-summary.tsx';

export function DeleteAccountScreen(): ReactNode {
  const client = useApiClient();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const sendCode = useAction(async (email: string) => {
    await requestSignInCode(client, { email });
    setIsCodeSent(true);
  });

  if (!user) return null;
  if (isCodeSent) return <DeletionCodeStep email={user.email} />;

  const footer = (
    <>
      <OfflineBanner message="You're offline. Deleting your account needs a connection." />
      <ErrorBanner message={sendCode.errorText} />
      <Button
        label="E-mail me a code"
        variant="danger"
        isBusy={sendCode.isRunning}
        isDisabled={!isOnline}
        onPress={() => sendCode.run(user.email)}
      />
    </>
  );
  return (
    <Screen title="Delete account" footer={footer}>
      <DeletionSummary user={user} />
    </Screen>
  );
}
