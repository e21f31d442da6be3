import {
  acceptRecommendation,
  acceptRecommendationBodySchema,
  getAdminRecommendation,
  type AdminRecommendationDetail,
} from '@halal/contracts/admin-recommendations';
import { RECOMMENDATION_POINTS } from '@halal/domain/points';
import { zodResolver } from '@hookform/resolvers/zod';
import { Image, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useRouteRecord } from '../../api/use-query.ts';
import { CheckboxField } from '../../ui/form/fields.tsx';
import { PageForm } from '../../ui/form/page-form.tsx';
import { Card, Columns, Page } from '../../ui/page.tsx';
import { RecordView } from '../../ui/states.tsx';
import { HalalStatusFields, IdentityFields } from '../businesses/field-groups.tsx';
import { OutcomeAlert } from './outcome-alert.tsx';

const PARENT_PAGE = { label: 'Recommendations', to: '/recommendations' };

function AcceptanceForm({ recommendation }: { recommendation: AdminRecommendationDetail }): ReactNode {
  const { id, name, category, address, lat, lng, halalClaim, photo } = recommendation;
  const recommendationPath = `/recommendations/${id}`;
  const form = useForm({
    resolver: zodResolver(acceptRecommendationBodySchema),
    defaultValues: {
      name,
      category,
      cuisines: [],
      address,
      lat,
      lng,
      // A member's word does not certify a business: the administrator has to choose that.
      halalStatus: halalClaim === 'certified' ? 'declared' : halalClaim,
      isMuslimOwned: halalClaim === 'muslimOwned',
      usesPhoto: photo !== null,
    },
  });
  const isCertifying = useWatch({ control: form.control, name: 'halalStatus' }) === 'certified';

  return (
    <Page
      title="Accept recommendation"
      description={`The business is listed as below, and the member earns ${RECOMMENDATION_POINTS} points.`}
      parent={{ label: name, to: recommendationPath }}
    >
      <OutcomeAlert recommendation={recommendation} />
      <PageForm
        form={form}
        submitLabel={isCertifying ? 'Accept as certified' : 'Accept and list'}
        successMessage="The recommendation was accepted."
        cancelPath={recommendationPath}
        action={async (client, body) => {
          await acceptRecommendation(client, id, body);
          return recommendationPath;
        }}
      >
        <Columns
          main={
            <Card title="Listing">
              <IdentityFields />
            </Card>
          }
          side={
            <>
              <Card
                title="Halal"
                description={
                  halalClaim === 'certified'
                    ? 'The member says that it is certified. Choose that only if you have checked the certificate.'
                    : undefined
                }
              >
                <Stack>
                  <HalalStatusFields />
                  <CheckboxField control={form.control} name="isMuslimOwned" label="The business is Muslim-owned" />
                </Stack>
              </Card>
              {photo && (
                <Card title="Photo">
                  <Image src={photo} alt="The member's photo" radius="md" mah={200} mb="sm" />
                  <CheckboxField control={form.control} name="usesPhoto" label="Use it as the cover" />
                </Card>
              )}
            </>
          }
        />
      </PageForm>
    </Page>
  );
}

export function AcceptRecommendationPage(): ReactNode {
  const query = useRouteRecord('recommendation', getAdminRecommendation);
  return (
    <RecordView query={query} title="Accept recommendation" parent={PARENT_PAGE}>
      {(recommendation) => <AcceptanceForm recommendation={recommendation} />}
    </RecordView>
  );
}
