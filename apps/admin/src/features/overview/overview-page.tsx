import type { ReactNode } from 'react';
import { Page } from '../../ui/page.tsx';
import { ActivityCard } from './activity-card.tsx';
import { HealthCard } from './health-card.tsx';
import { QueueTiles } from './queue-tiles.tsx';

export function OverviewPage(): ReactNode {
  return (
    <Page title="Overview" description="What is waiting for the team, and how the service is doing.">
      <QueueTiles />
      <ActivityCard />
      <HealthCard />
    </Page>
  );
}
