import {
  getAdminRecommendation,
  rejectRecommendation,
  rejectRecommendationBodySchema,
  type AdminRecommendationDetail,
} from '@halal/contracts/admin-recommendations';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Image } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Link } from 'react-router';
import { useRouteRecord } from '../../api/use-query.ts';
import { DialogForm, openFormDialog } from '../../ui/dialogs.tsx';
import { Fact, FactList } from '../../ui/fact-list.tsx';
import { TextField } from '../../ui/form/fields.tsx';
import { formatDateTime } from '../../ui/format.ts';
import { Card, Columns, Page } from '../../ui/page.tsx';
import { RecordView } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { formatPosition } from '../businesses/business-values.ts';
import { CATEGORY_STYLES, HALAL_STATUS_LABELS } from '../businesses/labels.ts';
import { RECOMMENDATION_STATUS_STYLES } from './labels.ts';
import { NearbyCard } from './nearby-card.tsx';
import { OutcomeAlert } from './outcome-alert.tsx';

const PARENT_PAGE = { label: 'Recommendations', to: '/recommendations' };

interface RecommendationProps {
  recommendation: AdminRecommendationDetail;
}

function RejectionForm({ id }: { id: string }): ReactNode {
  const form = useForm({ resolver: zodResolver(rejectRecommendationBodySchema), defaultValues: { note: '' } });
  return (
    <DialogForm
      form={form}
      confirmLabel="Reject"
      isDestructive
      successMessage="The recommendation was rejected."
      action={(client, body) => rejectRecommendation(client, id, body)}
    >
      <TextField
        control={form.control}
        name="note"
        label="Note to the member (optional)"
        type="multiline"
        hasInitialFocus
      />
    </DialogForm>
  );
}

function DetailsCard({ recommendation }: RecommendationProps): ReactNode {
  const { photo, category, halalClaim, address, note } = recommendation;
  return (
    <Card title="What the member sent">
      {photo && <Image src={photo} alt="The member's photo" radius="md" mah={300} mb="xs" />}
      <FactList>
        <Fact label="Category">{CATEGORY_STYLES[category].label}</Fact>
        <Fact label="Claim">{HALAL_STATUS_LABELS[halalClaim]}</Fact>
        <Fact label="Address">{address}</Fact>
        <Fact label="Position">{formatPosition(recommendation)}</Fact>
        <Fact label="Note">{note}</Fact>
      </FactList>
    </Card>
  );
}

function RecommendationView({ recommendation }: RecommendationProps): ReactNode {
  const { id, name, member, status, decidedAt, createdAt } = recommendation;
  return (
    <Page
      title={name}
      description={`Recommended by ${member.displayName ?? 'a member'} (${member.email}), ${formatDateTime(createdAt)}`}
      parent={PARENT_PAGE}
      badge={<StatusBadge {...RECOMMENDATION_STATUS_STYLES[status]} />}
      actions={
        !decidedAt && (
          <>
            <Button
              variant="default"
              c="danger"
              onClick={() => openFormDialog('Reject this recommendation?', <RejectionForm id={id} />)}
            >
              Reject
            </Button>
            <Button component={Link} to="accept">
              Edit and accept
            </Button>
          </>
        )
      }
    >
      <OutcomeAlert recommendation={recommendation} />
      <Columns
        isEven
        main={<DetailsCard recommendation={recommendation} />}
        side={<NearbyCard recommendation={recommendation} />}
      />
    </Page>
  );
}

export function RecommendationPage(): ReactNode {
  const query = useRouteRecord('recommendation', getAdminRecommendation);
  return (
    <RecordView query={query} title="Recommendation" parent={PARENT_PAGE}>
      {(recommendation) => <RecommendationView recommendation={recommendation} />}
    </RecordView>
  );
}
