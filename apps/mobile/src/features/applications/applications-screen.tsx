import type { Application } from '@halal/contracts/applications';
import { isAwaitingDecision } from '@halal/contracts/reviews';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { invalidateResources } from '../../data/invalidation.ts';
import { useUserScope } from '../../data/scope.ts';
import { Button } from '../../ui/button.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../ui/skeleton.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { ApplicationCard } from './application-card.tsx';
import { DraftCard } from './draft-card.tsx';
import { useDraftState } from './draft-store.ts';
import { Introduction } from './introduction.tsx';
import { NextStepButton } from './next-step-button.tsx';
import { useApplications } from './queries.ts';
import { StatusHeading } from './status-heading.tsx';

function openSearch(): void {
  router.push('/apply/find');
}

/** Null while the latest application awaits its decision, since there is nothing to do then. */
function renderFooter(applications: Application[] | undefined, hasDraft: boolean): ReactNode {
  if (hasDraft) return <Button label="Continue your application" onPress={() => router.push('/apply/review')} />;
  if (!applications) return null;
  const [latestApplication] = applications;
  if (!latestApplication) return <Button label="Get started" onPress={openSearch} />;
  return isAwaitingDecision(latestApplication.status) ? null : (
    <NextStepButton application={latestApplication} isPinned />
  );
}

function ApplicationsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={168} radius={RADIUS.hero} />
      <SkeletonRow />
      <SkeletonRow />
      <SkeletonRow />
    </Skeleton>
  );
}

function ApplicationList({ applications, hasDraft }: { applications: Application[]; hasDraft: boolean }): ReactNode {
  const [latestApplication] = applications;
  if (!latestApplication) return <Introduction />;
  return (
    <>
      {!hasDraft && <StatusHeading application={latestApplication} />}
      {applications.map((application) => (
        <ApplicationCard
          key={application.id}
          application={application}
          isNextStepPinned={!hasDraft && application === latestApplication}
        />
      ))}
      {!hasDraft && <Button label="List another business" variant="plain" isCompact onPress={openSearch} />}
    </>
  );
}

/** Introduces listing a business, and afterwards follows the user's draft and applications. */
export function ApplicationsScreen(): ReactNode {
  const scope = useUserScope();
  const query = useApplications();
  const draftState = useDraftState();
  const hasDraft = draftState.draft !== null;
  const approvedCount = query.data?.filter(({ status }) => status === 'approved').length ?? 0;

  // An approval adds the owner role, which shows the Business tab.
  useEffect(() => {
    if (approvedCount > 0) invalidateResources(scope, ['me', 'dashboard']);
  }, [approvedCount, scope]);

  return (
    <Screen title="List your business" footer={renderFooter(query.data, hasDraft)} onRefresh={query.refresh}>
      {hasDraft && <DraftCard state={draftState} />}
      <QueryView query={query} skeleton={<ApplicationsSkeleton />}>
        {(applications) => <ApplicationList applications={applications} hasDraft={hasDraft} />}
      </QueryView>
      {query.hasNextPage && <Button label="Show older applications" variant="plain" onPress={query.loadNextPage} />}
    </Screen>
  );
}
