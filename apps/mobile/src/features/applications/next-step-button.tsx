import type { Application } from '@halal/contracts/applications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUserScope } from '../../data/scope.ts';
import { Button } from '../../ui/button.tsx';
import { useCurrentUser } from '../auth/session.ts';
import { selectBusiness } from '../dashboard/owned-businesses.ts';
import { createResubmissionDraft, getDraftStore, replaceDraft } from './draft-store.ts';

/** What follows a decision or a withdrawal. It is the screen's primary button only when `isPinned`. */
export function NextStepButton({ application, isPinned }: { application: Application; isPinned: boolean }): ReactNode {
  const scope = useUserScope();
  const isOwner = useCurrentUser()?.roles.includes('owner');
  const appearance = { variant: isPinned ? 'primary' : 'secondary', isCompact: !isPinned } as const;

  async function openResubmission(): Promise<void> {
    const { draft } = getDraftStore(scope).getState();
    if (draft?.rejectedApplication?.id !== application.id) {
      const confirmation = {
        title: 'Replace your draft?',
        message: 'You can work on one application at a time.',
        confirmLabel: 'Replace',
        isDestructive: true,
      };
      if (draft && !(await scope.services.dialogs.confirm(confirmation))) return;
      replaceDraft(scope, createResubmissionDraft(application));
    }
    router.push('/apply/review');
  }

  function openDashboard(): void {
    selectBusiness(scope, application.businessId);
    router.dismissTo('/dashboard');
  }

  if (application.status === 'rejected')
    return <Button {...appearance} label="Edit and send again" onPress={openResubmission} />;
  return isOwner && <Button {...appearance} label="Open your dashboard" onPress={openDashboard} />;
}
