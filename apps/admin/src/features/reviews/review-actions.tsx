import type { ApiClient } from '@halal/contracts/client';
import {
  halalDecisionSchema,
  isAwaitingDecision,
  rejectionBodySchema,
  type HalalDecision,
  type RejectionBody,
} from '@halal/contracts/reviews';
import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Anchor, Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Link } from 'react-router';
import { useAction } from '../../api/use-action.ts';
import { DialogForm, openFormDialog } from '../../ui/dialogs.tsx';
import { TextField } from '../../ui/form/fields.tsx';
import { formatDateTime } from '../../ui/format.ts';
import type { BusinessValues } from '../businesses/business-values.ts';
import { HalalStatusFields } from '../businesses/field-groups.tsx';
import { getReviewStatusStyle, type ReviewItem } from './review-queue.tsx';

const NO_CERTIFICATE = { certifier: null, certificateNumber: null, certificateExpiresOn: null };

interface HalalDecisionFormProps {
  claim: BusinessValues;
  /** Whether the listing is certified before this decision. */
  isCertified: boolean;
  description: string;
  successMessage: string;
  approve: (client: ApiClient, decision: HalalDecision) => Promise<unknown>;
}

/** Starts from the owner's claim, which is never `certified`: the administrator has to choose that. */
export function HalalDecisionForm({
  claim,
  isCertified,
  description,
  successMessage,
  approve,
}: HalalDecisionFormProps): ReactNode {
  const { halalStatus = 'declared', certifier = null, certificateNumber = null, certificateExpiresOn = null } = claim;
  const form = useForm({
    resolver: zodResolver(halalDecisionSchema),
    defaultValues: { halalStatus, certifier, certificateNumber, certificateExpiresOn },
  });
  const isCertifying = useWatch({ control: form.control, name: 'halalStatus' }) === 'certified';
  return (
    <DialogForm
      form={form}
      description={description}
      confirmLabel={isCertifying ? 'Approve as certified' : 'Approve'}
      successMessage={successMessage}
      action={(client, decision) => approve(client, isCertifying ? decision : { ...decision, ...NO_CERTIFICATE })}
    >
      <HalalStatusFields />
      {isCertified && !isCertifying && (
        <Alert color="accent" py="sm">
          This listing is certified at the moment. Any other status removes its certificate.
        </Alert>
      )}
      {certifier && (
        <Alert color="info" py="sm">
          The owner names a certificate from {certifier}. Choose “Halal certified” only if the evidence shows it.
        </Alert>
      )}
    </DialogForm>
  );
}

interface ReviewActionsProps {
  item: ReviewItem;
  /** `application` or `change`. */
  noun: string;
  startReview: (client: ApiClient, id: string) => Promise<unknown>;
  reject: (client: ApiClient, id: string, body: RejectionBody) => Promise<unknown>;
  onApprove: () => void;
}

function RejectionForm({ item, noun, reject }: ReviewActionsProps): ReactNode {
  const form = useForm({ resolver: zodResolver(rejectionBodySchema), defaultValues: { note: '' } });
  return (
    <DialogForm
      form={form}
      confirmLabel="Reject"
      isDestructive
      successMessage={`The ${noun} was rejected.`}
      action={(client, body) => reject(client, item.id, body)}
    >
      <TextField
        control={form.control}
        name="note"
        label="Note to the owner"
        type="multiline"
        description="They can fix it and send it again."
        hasInitialFocus
      />
    </DialogForm>
  );
}

export function ReviewActions(props: ReviewActionsProps): ReactNode {
  const { item, noun, startReview, onApprove } = props;
  const runner = useAction();
  if (!isAwaitingDecision(item.status)) return null;
  return (
    <>
      {item.status === 'submitted' && (
        <Button
          variant="default"
          loading={runner.isRunning}
          onClick={() => runner.run((client) => startReview(client, item.id), 'Review started.')}
        >
          Start review
        </Button>
      )}
      <Button
        variant="default"
        c="danger"
        onClick={() => openFormDialog(`Reject this ${noun}?`, <RejectionForm {...props} />)}
      >
        Reject
      </Button>
      <Button onClick={onApprove}>Approve</Button>
    </>
  );
}

export function DecisionAlert({ item }: { item: ReviewItem }): ReactNode {
  if (isAwaitingDecision(item.status)) return null;
  const { label, tone } = getReviewStatusStyle(item);
  return (
    <Alert
      role="note"
      color={tone}
      radius="lg"
      title={item.decidedAt ? `${label} on ${formatDateTime(item.decidedAt)}` : label}
    >
      {item.reviewerNote}
      {item.status === 'approved' && (
        <Anchor component={Link} to={`/businesses/${item.businessId}`}>
          Open the listing
        </Anchor>
      )}
    </Alert>
  );
}
