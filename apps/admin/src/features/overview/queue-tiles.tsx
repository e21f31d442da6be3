import type { Queue, QueueName } from '@halal/contracts/admin-overview';
import { Group, SimpleGrid, Skeleton, Text } from '@mantine/core';
import {
  BadgeAlert,
  BanknoteX,
  ClipboardCheck,
  FileDiff,
  Flag,
  Landmark,
  MapPinPlus,
  MessageSquareText,
  type LucideIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { formatAge } from '../../ui/format.ts';
import { StarIcon } from '../../ui/star.tsx';
import { QueryView } from '../../ui/states.tsx';
import type { Tone } from '../../ui/theme.ts';
import classes from './overview.module.css';
import { formatQueueCount, useQueues } from './queues.ts';

const GRID_COLUMNS = { base: 2, sm: 4 };
const TILE_HEIGHT = 104;

interface Tile {
  name: QueueName;
  label: string;
  to: string;
  icon: LucideIcon;
  tone: Tone;
  /** Shown for a queue that records no age. */
  caption?: string;
}

const TILES: Tile[] = [
  { name: 'applications', label: 'Applications', to: '/applications', icon: ClipboardCheck, tone: 'brand' },
  { name: 'listingChanges', label: 'Listing changes', to: '/listing-changes', icon: FileDiff, tone: 'brand' },
  { name: 'recommendations', label: 'Recommendations', to: '/recommendations', icon: MapPinPlus, tone: 'brand' },
  { name: 'feedback', label: 'Feedback', to: '/feedback', icon: MessageSquareText, tone: 'brand' },
  { name: 'payoutsDue', label: 'Payouts due', to: '/settlements', icon: Landmark, tone: 'info' },
  { name: 'failedPayouts', label: 'Failed payouts', to: '/settlements?status=failed', icon: BanknoteX, tone: 'danger' },
  {
    name: 'expiringCertificates',
    label: 'Expiring certificates',
    to: '/businesses?view=expiring',
    icon: BadgeAlert,
    tone: 'accent',
    caption: 'Within 30 days',
  },
  {
    name: 'flaggedListings',
    label: 'Flagged listings',
    to: '/businesses?view=flagged',
    icon: Flag,
    tone: 'accent',
    caption: 'Questioned by an import',
  },
];

function getCaption(tile: Tile, { count, oldestAt }: Queue): string | undefined {
  if (count === 0) return 'Nothing waiting';
  return oldestAt ? `Oldest: ${formatAge(oldestAt)}` : tile.caption;
}

function QueueTile({ tile, queue }: { tile: Tile; queue: Queue }): ReactNode {
  const isEmpty = queue.count === 0;
  return (
    <Link to={tile.to} className={classes.tile}>
      <Group justify="space-between" align="flex-start" wrap="nowrap" gap={4}>
        <div>
          <Text fw={600}>{tile.label}</Text>
          <Text fz={28} fw={800} lh={1.3} c={isEmpty ? 'dimmed' : undefined}>
            {formatQueueCount(queue.count)}
          </Text>
          <Text size="xs" c="dimmed">
            {getCaption(tile, queue)}
          </Text>
        </div>
        <div className={classes.icon}>
          <StarIcon icon={tile.icon} size={44} tone={isEmpty ? 'neutral' : tile.tone} />
        </div>
      </Group>
    </Link>
  );
}

export function QueueTiles(): ReactNode {
  const skeleton = (
    <SimpleGrid cols={GRID_COLUMNS} spacing="sm">
      {TILES.map(({ name }) => (
        <Skeleton key={name} h={TILE_HEIGHT} radius="lg" />
      ))}
    </SimpleGrid>
  );
  return (
    <QueryView query={useQueues()} skeleton={skeleton} isSection>
      {(queues) => (
        <SimpleGrid component="section" aria-label="Queues" cols={GRID_COLUMNS} spacing="sm">
          {TILES.map((tile) => (
            <QueueTile key={tile.name} tile={tile} queue={queues[tile.name]} />
          ))}
        </SimpleGrid>
      )}
    </QueryView>
  );
}
