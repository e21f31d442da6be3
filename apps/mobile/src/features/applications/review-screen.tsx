import {
  applicationDetailsSchema,
  evidenceSchema,
  resubmitApplication,
  submitApplication,
} from '@halal/contracts/applications';
import type { ApiClient } from '@halal/contracts/client';
import type { PayoutDetails } from '@halal/contracts/payout-details';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactNode } from 'react';
import type { ErrorTexts } from '../../data/error-text.ts';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { IconBadge } from '../../ui/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SubmitFooter } from '../../ui/submit-footer.tsx';
import { Text } from '../../ui/text.tsx';
import {
  replaceDraft,
  STEP_NAMES,
  useDraftState,
  type ApplicationDraft,
  type DraftState,
  type StepName,
} from './draft-store.ts';
import { NoDraftScreen } from './no-draft-screen.tsx';
import { invalidateApplications } from './queries.ts';
import { getStepValues, listIncompleteSteps, STEPS } from './steps.tsx';

const SUBMISSION_ERROR_TEXTS: ErrorTexts = {
  already_applied: "You've already applied for this business. Go back to follow that application.",
  already_decided: 'This application has already been sent again. Go back to follow it.',
  listing_has_owner: 'Someone else now manages this listing. If that is a mistake, tell us through Feedback.',
  listing_unavailable: "This listing is no longer in the directory, so it can't be claimed.",
  upload_not_found: 'Documents in a draft are kept for 7 days. Please remove yours and add them again.',
  rate_limited: "You've sent a lot of applications today. Try again tomorrow.",
};

async function sendDraft(client: ApiClient, draft: ApplicationDraft, payoutDetails: PayoutDetails): Promise<void> {
  const body = {
    ...evidenceSchema.parse(draft.values),
    details: applicationDetailsSchema.parse(draft.values),
    payoutDetails,
  };
  if (draft.rejectedApplication) await resubmitApplication(client, draft.rejectedApplication.id, body);
  else await submitApplication(client, { ...body, claimedBusinessId: draft.claimedBusinessId });
}

function openStep(stepName: StepName): void {
  router.push(`/apply/steps/${stepName}`);
}

interface SubmitButtonProps {
  draft: ApplicationDraft;
  payoutDetails: PayoutDetails;
  onSent: () => void;
}

function SubmitButton({ draft, payoutDetails, onSent }: SubmitButtonProps): ReactNode {
  const scope = useUserScope();
  const submission = useAction(async () => {
    // After a failure too: the server may have stored an application whose response was lost.
    await sendDraft(scope.client, draft, payoutDetails).finally(() => invalidateApplications(scope));
    scope.services.playHaptic('success');
    onSent();
    replaceDraft(scope, null);
    router.dismissTo('/apply');
  }, SUBMISSION_ERROR_TEXTS);

  return <SubmitFooter label="Send application" action={submission} offlinePurpose="send your application" />;
}

/** Lists the steps with what has been entered: first as a checklist, and at the end as the review. */
export function ReviewScreen(): ReactNode {
  const currentState = useDraftState();
  // Sending erases the draft, and the screen keeps showing it while it slides away.
  const [sentState, setSentState] = useState<DraftState | null>(null);
  const state = sentState ?? currentState;
  const { draft, payoutDetails } = state;
  if (!draft) return <NoDraftScreen />;

  const values = getStepValues(state);
  const incompleteSteps = listIncompleteSteps(state);
  const [nextStep] = incompleteSteps;
  const reviewerNote = draft.rejectedApplication?.reviewerNote;
  const footer = nextStep ? (
    <Button label={draft.confirmedSteps.length > 0 ? 'Continue' : 'Start'} onPress={() => openStep(nextStep)} />
  ) : (
    <SubmitButton draft={draft} payoutDetails={payoutDetails} onSent={() => setSentState(state)} />
  );

  return (
    <Screen title={draft.claimedBusinessId ? 'Claim your listing' : 'Your application'} footer={footer}>
      <Column gap={6}>
        <Text variant="title">{draft.values.name || 'Your business'}</Text>
        <Text color="textMuted">
          {nextStep
            ? 'Your progress is saved on this phone, except for bank details.'
            : 'Check everything, then send it. Nothing is public until we approve it.'}
        </Text>
      </Column>
      {reviewerNote && <Banner tone="accent" icon={MessageSquareText} message={`Our team's note: ${reviewerNote}`} />}
      <RowGroup>
        {STEP_NAMES.map((stepName) => {
          const { title, icon, summarize } = STEPS[stepName];
          const isComplete = !incompleteSteps.includes(stepName);
          return (
            <ListRow
              key={stepName}
              title={title}
              subtitle={isComplete ? summarize(values) : 'To do'}
              leading={
                <IconBadge source={isComplete ? Check : icon} tone={isComplete ? 'brand' : 'neutral'} size={36} />
              }
              onPress={() => openStep(stepName)}
            />
          );
        })}
      </RowGroup>
    </Screen>
  );
}
