import type { BusinessProfile } from '@halal/contracts/businesses';
import { createDeal, dealBodySchema, deleteDeal, updateDeal, type Deal, type DealBody } from '@halal/contracts/deals';
import { addDays, countDaysBetween, type LocalDate } from '@halal/domain/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode } from 'react';
import { useForm, useFormContext, useWatch } from 'react-hook-form';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { useIdempotencyKey } from '../../data/use-idempotency-key.ts';
import { Banner, ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { QueryPlaceholder } from '../../ui/query-view.tsx';
import { goBack, ScreenBody, ScreenFrame } from '../../ui/screen.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { FormBody } from '../listings/form-body.tsx';
import { useRouteListing } from '../listings/queries.ts';
import { useToday } from '../listings/use-today.ts';
import { describeDealState } from './deal-card.tsx';
import { DealFields } from './deal-fields.tsx';
import { DEAL_ERROR_TEXTS, invalidateDeals, useDeal } from './queries.ts';

const DEFAULT_DURATION_DAYS = 7;

/** A copy of `template` runs for as long, from today. It gets no photo, since an upload belongs to one deal. */
function createNewDealValues(today: LocalDate, template: Deal | undefined): DealBody {
  const lastDayOffset = template ? countDaysBetween(template.startsOn, template.endsOn) : DEFAULT_DURATION_DAYS - 1;
  return {
    title: template?.title ?? '',
    description: template?.description ?? '',
    code: template?.code ?? null,
    startsOn: today,
    endsOn: addDays(today, lastDayOffset),
    photo: null,
    isPublished: true,
  };
}

function getSubmitLabel(deal: Deal | undefined, isPublished: boolean): string {
  if (!isPublished) return 'Save draft';
  return deal?.isPublished ? 'Save changes' : 'Publish deal';
}

function DeleteButton({ deal }: { deal: Deal }): ReactNode {
  const scope = useUserScope();
  const { reset } = useFormContext();
  const leaveScreen = useDiscardGuard(false);
  const deletion = useAction(async () => {
    const confirmation = {
      title: 'Delete this deal?',
      message: "You can't undo this.",
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    if (!(await scope.services.dialogs.confirm(confirmation))) return;
    await deleteDeal(scope.client, deal);
    invalidateDeals(scope);
    // Edits of a deleted deal are not worth the form's discard prompt.
    reset(undefined, { keepDirtyValues: false });
    leaveScreen(goBack);
  });
  return (
    <>
      <ErrorBanner message={deletion.errorText} />
      <Button variant="danger" icon={Trash} label="Delete deal" isBusy={deletion.isRunning} onPress={deletion.run} />
    </>
  );
}

interface DealFormProps {
  business: BusinessProfile;
  /** The deal to edit. Without it, the form creates one. */
  deal?: Deal;
  template?: Deal;
}

function DealForm({ business, deal, template }: DealFormProps): ReactNode {
  const scope = useUserScope();
  const today = useToday(business.timeZone);
  const form = useForm<DealBody>({
    resolver: zodResolver(dealBodySchema),
    defaultValues: createNewDealValues(today, template),
    // A cached deal may be out of date: the fresh one replaces whatever has not been edited.
    values: deal && dealBodySchema.parse(deal),
    resetOptions: { keepDirtyValues: true },
  });
  const isPublished = useWatch({ control: form.control, name: 'isPublished' });
  const sendWithKey = useIdempotencyKey();

  async function saveDeal(body: DealBody): Promise<Deal> {
    const request = deal
      ? updateDeal(scope.client, deal, body)
      : sendWithKey((idempotencyKey) => createDeal(scope.client, business.id, body, idempotencyKey));
    // After a failure too: the server may have stored a deal whose response was lost.
    const savedDeal = await request.finally(() => invalidateDeals(scope));
    showToast(scope.services, describeDealState(savedDeal));
    return savedDeal;
  }

  return (
    <FormBody
      form={form}
      submitLabel={getSubmitLabel(deal, isPublished)}
      errorTexts={DEAL_ERROR_TEXTS}
      onSubmit={saveDeal}
      onDone={({ state }) => router.dismissTo(`/owner/${business.id}/deals?state=${state}`)}
    >
      {deal?.isTakenDown && (
        <Banner tone="danger" message="Our team took this deal down. Change its text or photo to publish it again." />
      )}
      <DealFields />
      {deal && <DeleteButton deal={deal} />}
    </FormBody>
  );
}

export function DealFormScreen(): ReactNode {
  const { businessId, dealId, templateId } = useLocalSearchParams<{
    businessId: string;
    dealId?: string;
    templateId?: string;
  }>();
  const listingQuery = useRouteListing();
  const sourceId = dealId ?? templateId;
  const dealQuery = useDeal(businessId, sourceId);
  const business = listingQuery.data?.business;
  const isDealReady = sourceId === undefined || dealQuery.data !== undefined;

  return (
    <ScreenFrame title={dealId ? 'Edit deal' : 'New deal'}>
      {business && isDealReady ? (
        <DealForm
          business={business}
          deal={dealId ? dealQuery.data : undefined}
          template={dealId ? undefined : dealQuery.data}
        />
      ) : (
        <ScreenBody>
          <QueryPlaceholder query={business ? dealQuery : listingQuery} />
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}
