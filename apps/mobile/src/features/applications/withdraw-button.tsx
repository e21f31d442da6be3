import { withdrawApplication, type Application } from '@halal/contracts/applications';
import { isAwaitingDecision } from '@halal/contracts/reviews';
import type { ReactNode } from 'react';
import type { ErrorTexts } from '../../data/error-text.ts';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { useIsOnline } from '../../device/hooks.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { invalidateApplications } from './queries.ts';

const ERROR_TEXTS: ErrorTexts = { already_decided: "Our team has just decided this one, so it wasn't withdrawn." };

const CONFIRMATION = {
  title: 'Withdraw this application?',
  message: "We'll stop reviewing it, and erase your documents and bank details. You can apply again at any time.",
  confirmLabel: 'Withdraw',
  isDestructive: true,
};

/** Stays mounted after a decision, to say why a withdrawal was refused. */
export function WithdrawButton({ application }: { application: Application }): ReactNode {
  const scope = useUserScope();
  const isOnline = useIsOnline();
  const withdrawal = useAction(async () => {
    if (!(await scope.services.dialogs.confirm(CONFIRMATION))) return;
    // After a failure too: the application may have been decided in the meantime.
    await withdrawApplication(scope.client, application.id).finally(() => invalidateApplications(scope));
  }, ERROR_TEXTS);

  if (application.isWithdrawn) return null;
  return (
    <>
      <ErrorBanner message={withdrawal.errorText} />
      {isAwaitingDecision(application.status) && (
        <Button
          label="Withdraw application"
          accessibilityLabel={`Withdraw application: ${application.details.name}`}
          variant="secondary"
          isCompact
          isBusy={withdrawal.isRunning}
          isDisabled={!isOnline}
          onPress={withdrawal.run}
        />
      )}
    </>
  );
}
