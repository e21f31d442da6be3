import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { StaleNotice } from '../../ui/query-view.tsx';
import { goBack, Screen } from '../../ui/screen.tsx';
import { SubmitFooter } from '../../ui/submit-footer.tsx';
import { showToast } from '../../ui/toast.tsx';
import { AvailabilityNotice } from './availability-notice.tsx';
import { CodeCard } from './code-card.tsx';
import { MissingCodeState } from './code-states.tsx';
import { findCode, revokeCode, useBusinessCodes } from './queries.ts';

export function FixedCodeScreen(): ReactNode {
  const { businessId, code } = useLocalSearchParams<{ businessId: string; code: string }>();
  const scope = useUserScope();
  const query = useBusinessCodes(businessId);
  const merchantCode = query.data && findCode(query.data, code);

  const revoke = useAction(async () => {
    const isConfirmed = await scope.services.dialogs.confirm({
      title: 'Revoke this code?',
      message: "Printed and shared copies stop working straight away. This can't be undone.",
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeCode(scope, businessId, code);
    showToast(scope.services, 'The code is revoked.');
    goBack();
  });

  const footer = merchantCode && (
    <SubmitFooter label="Revoke code" variant="danger" action={revoke} offlinePurpose="revoke this code" />
  );

  return (
    <Screen title="Fixed-amount code" footer={footer}>
      {query.data && merchantCode ? (
        <>
          <StaleNotice query={query} isOfflineBannerHidden />
          <AvailabilityNotice business={query.data.business} />
          <CodeCard codes={query.data} merchantCode={merchantCode} />
        </>
      ) : (
        <MissingCodeState query={query} />
      )}
    </Screen>
  );
}
