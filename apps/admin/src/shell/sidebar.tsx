import type { QueueName } from '@halal/contracts/admin-overview';
import { Badge, Stack, Text } from '@mantine/core';
import {
  ClipboardCheck,
  FileDiff,
  FileUp,
  HandHeart,
  Landmark,
  LayoutDashboard,
  ListOrdered,
  MapPinPlus,
  MessageSquareText,
  Percent,
  ReceiptText,
  ScrollText,
  Store,
  type LucideIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { formatQueueCount, useQueues } from '../features/overview/queues.ts';
import { AccountMenu } from './account-menu.tsx';
import classes from './shell.module.css';

interface NavigationItem {
  label: string;
  to: string;
  icon: LucideIcon;
  queue?: QueueName;
}

const SECTIONS: { title: string; items: NavigationItem[] }[] = [
  {
    title: 'Service',
    items: [
      { label: 'Overview', to: '/', icon: LayoutDashboard },
      { label: 'Audit log', to: '/audit', icon: ScrollText },
    ],
  },
  {
    title: 'Review',
    items: [
      { label: 'Applications', to: '/applications', icon: ClipboardCheck, queue: 'applications' },
      { label: 'Listing changes', to: '/listing-changes', icon: FileDiff, queue: 'listingChanges' },
      { label: 'Recommendations', to: '/recommendations', icon: MapPinPlus, queue: 'recommendations' },
      { label: 'Feedback', to: '/feedback', icon: MessageSquareText, queue: 'feedback' },
    ],
  },
  {
    title: 'Directory',
    items: [
      { label: 'Businesses', to: '/businesses', icon: Store },
      { label: 'Curated lists', to: '/curated-lists', icon: ListOrdered },
      { label: 'Imports', to: '/imports', icon: FileUp },
    ],
  },
  {
    title: 'Money',
    items: [
      { label: 'Transactions', to: '/transactions', icon: ReceiptText },
      { label: 'Settlements', to: '/settlements', icon: Landmark, queue: 'payoutsDue' },
      { label: 'Fee', to: '/fee', icon: Percent },
      { label: 'Causes', to: '/causes', icon: HandHeart },
    ],
  },
];

export function Sidebar({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  const { data: queues } = useQueues();
  return (
    <>
      <Stack component="nav" aria-label="Main" gap="md" flex={1} mb="md">
        {SECTIONS.map(({ title, items }) => (
          <Stack key={title} gap={2}>
            <Text size="xs" fw={700} c="dimmed" px={10} pb={2}>
              {title}
            </Text>
            {items.map(({ label, to, icon: Icon, queue }) => {
              const count = (queue && queues?.[queue].count) ?? 0;
              return (
                <NavLink key={to} to={to} end={to === '/'} className={classes.link} onClick={onNavigate}>
                  <Icon size={18} />
                  {label}
                  {count > 0 && (
                    <Badge color="accent" ms="auto" px={6} style={{ cursor: 'inherit' }}>
                      {formatQueueCount(count)}
                    </Badge>
                  )}
                </NavLink>
              );
            })}
          </Stack>
        ))}
      </Stack>
      <AccountMenu />
    </>
  );
}
