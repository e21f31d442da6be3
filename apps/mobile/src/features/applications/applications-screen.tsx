import type { Application } from '@halal/contracts/applications';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { invalidateResources } from '../../data/invalidation.ts';
import { useUserScope } from '../../data/scope.ts';
import { Button } from '../../ui/button.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { ApplicationCard } from './application-card.tsx';
import { DraftCard } from './draft-card.tsx';
import { useDraftState } from './draft-store.ts';
import { Introduction } from './introduction.tsx';
import { useApplications } from './queries.ts';
import { StatusHeading } from './status-heading.tsx';

function StartButton({ hasDraft, hasApplied }: { hasDraft: boolean; hasApplied: boolean }): ReactNode {
  const openSearch = (): void => router.push('/apply/find');
  if (hasDraft) return <Button label="Continue your application" onPress={() => router.push('/apply/review')} />;
  if (hasApplied) return <Button label="List another business" variant="secondary" onPress={openSearch} />;
  return <Button label="Get started" onPress={openSearch} />;
}

function ApplicationList({ applications, hasDraft }: { applications: Application[]; hasDraft: boolean }): ReactNode {
  const [latestApplication] = applications;
  if (!latestApplication) return <Introduction />;
  return (
    <>
      {!hasDraft && <StatusHeading application={latestApplication} />}
      {applications.map((application) => (
        <ApplicationCard key={application.id} application={application} />
      ))}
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

  const footer = (hasDraft || query.data) && (
    <StartButton hasDraft={hasDraft} hasApplied={Boolean(query.data?.length)} />
  );
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={280} radius={RADIUS.card} />
    </Skeleton>
  );

  return (
    <Screen title="List your business" footer={footer} onRefresh={query.refresh}>
      {hasDraft && <DraftCard state={draftState} />}
      <QueryView query={query} skeleton={skeleton}>
        {(applications) => <ApplicationList applications={applications} hasDraft={hasDraft} />}
      </QueryView>
      {query.hasNextPage && <Button label="Show older applications" variant="plain" onPress={query.loadNextPage} />}
    </Screen>
  );
}
