import { requestSignInCode, type User } from '@halal/contracts/auth';
import { useState, type ReactNode } from 'react';
import { useApiClient } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { Screen } from '../../ui/screen.tsx';
import { SubmitFooter } from '../../ui/submit-footer.tsx';
import { useCurrentUser } from '../auth/session.ts';
import { DeletionCodeStep } from './deletion-code-step.tsx';
import { DeletionSummary } from './deletion-summary.tsx';

function SummaryStep({ user, onCodeSent }: { user: User; onCodeSent: () => void }): ReactNode {
  const client = useApiClient();
  const sendCode = useAction(async () => {
    await requestSignInCode(client, { email: user.email });
    onCodeSent();
  });

  const footer = (
    <SubmitFooter label="E-mail me a code" variant="danger" action={sendCode} offlinePurpose="delete your account" />
  );
  return (
    <Screen title="Delete account" footer={footer}>
      <DeletionSummary user={user} />
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const user = useCurrentUser();
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (!user) return null;
  if (isCodeSent) return <DeletionCodeStep email={user.email} />;
  return <SummaryStep user={user} onCodeSent={() => setIsCodeSent(true)} />;
}
