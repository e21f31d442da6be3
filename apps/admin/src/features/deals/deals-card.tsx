import { listBusinessDeals, takeDownDeal } from '@halal/contracts/admin-deals';
import type { Deal } from '@halal/contracts/deals';
import { getThumbnailPath } from '@halal/contracts/uploads';
import type { DealState } from '@halal/domain/deals';
import { Box, Button, Image, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { openConfirmation } from '../../ui/dialogs.tsx';
import { formatDateRange } from '../../ui/format.ts';
import { Card, CardRow } from '../../ui/page.tsx';
import { Pager } from '../../ui/pager.tsx';
import { QueryView, RowsSkeleton } from '../../ui/states.tsx';
import { StatusBadge, type StatusStyle } from '../../ui/status-badge.tsx';

const STATE_STYLES: Record<DealState, StatusStyle> = {
  live: { label: 'Live', tone: 'brand' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  draft: { label: 'Draft', tone: 'neutral' },
  ended: { label: 'Ended', tone: 'neutral' },
};
const TAKEN_DOWN_STYLE: StatusStyle = { label: 'Taken down', tone: 'danger' };

function confirmTakeDown(deal: Deal): void {
  openConfirmation({
    title: 'Unpublish this deal?',
    message: `Members stop seeing “${deal.title}”. The owner is told, and has to change it before publishing it again.`,
    confirmLabel: 'Unpublish',
    isDestructive: true,
    successMessage: 'Deal unpublished.',
    action: (client) => takeDownDeal(client, deal.id),
  });
}

function DealRow({ deal }: { deal: Deal }): ReactNode {
  return (
    <CardRow align="flex-start">
      {deal.photo && <Image src={getThumbnailPath(deal.photo)} alt="" w={48} h={48} radius="md" flex="none" />}
      <Box flex={1} miw={0}>
        <Text fw={600}>{deal.title}</Text>
        <Text c="dimmed">{deal.description}</Text>
        <Text size="xs" c="dimmed" mt={2}>
          {formatDateRange(deal.startsOn, deal.endsOn)}
          {deal.code && ` · ${deal.code}`}
        </Text>
      </Box>
      <Stack gap="xs" align="flex-end" flex="none">
        <StatusBadge {...(deal.isTakenDown ? TAKEN_DOWN_STYLE : STATE_STYLES[deal.state])} />
        {(deal.state === 'live' || deal.state === 'scheduled') && (
          <Button variant="default" size="xs" onClick={() => confirmTakeDown(deal)}>
            Unpublish
          </Button>
        )}
      </Stack>
    </CardRow>
  );
}

export function DealsCard({ businessId }: { businessId: string }): ReactNode {
  const list = usePagedQuery(['deals', businessId], (client, cursor) =>
    listBusinessDeals(client, businessId, { cursor }),
  );
  return (
    <Card title="Deals" isFlush>
      <QueryView query={list.query} skeleton={<RowsSkeleton />} isSection>
        {({ items }) =>
          items.length > 0 ? (
            items.map((deal) => <DealRow key={deal.id} deal={deal} />)
          ) : (
            <CardRow c="dimmed">This business has no deals.</CardRow>
          )
        }
      </QueryView>
      <Pager list={list} />
    </Card>
  );
}
