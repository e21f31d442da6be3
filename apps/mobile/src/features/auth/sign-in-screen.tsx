import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../device/services.ts';
import { goBack } from '../../ui/screen.tsx';
import { CodeStep } from './code-step.tsx';
import { EmailStep } from './email-step.tsx';
import { NameStep } from './name-step.tsx';
import { getSessionStore } from './session-store.ts';
import { SignInLayout } from './sign-in-layout.tsx';

/** The root navigator removes this screen once the session has a display name. */
export function SignInScreen(): ReactNode {
  const sessionStore = getSessionStore(useServices());
  const { session, isGuest } = useStore(sessionStore);
  const [email, setEmail] = useState<string | null>(null);
  const [isAwaitingCode, setIsAwaitingCode] = useState(false);

  function handleCodeSent(address: string): void {
    setEmail(address);
    setIsAwaitingCode(true);
  }

  function browseAsGuest(): void {
    sessionStore.setState({ isGuest: true });
    goBack();
  }

  function renderStep(): ReactNode {
    if (session?.user.displayName === null) return <NameStep />;
    if (email && isAwaitingCode) return <CodeStep email={email} onCancel={() => setIsAwaitingCode(false)} />;
    return <EmailStep cancelledEmail={email} onCodeSent={handleCodeSent} onBrowse={browseAsGuest} />;
  }

  return <SignInLayout isDismissible={isGuest && !session}>{renderStep()}</SignInLayout>;
}
