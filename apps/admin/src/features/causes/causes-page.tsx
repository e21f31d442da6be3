import { adminCausesQuerySchema, listAdminCauses, updateCause } from '@halal/contracts/admin-causes';
import { getPaymentSettings } from '@halal/contracts/amounts';
import type { Cause } from '@halal/contracts/causes';
import { getThumbnailPath } from '@halal/contracts/uploads';
import { formatMoney } from '@halal/domain/money';
import { Box, Button, Center, Group, Image, Progress, Text } from '@mantine/core';
import { HandHeart, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/use-paged-query.ts';
import { useQuery } from '../../api/use-query.ts';
import { useUrlFilters } from '../../api/use-url-state.ts';
import { PagedTable, TitleCell, type Column } from '../../ui/data-table.tsx';
import { openConfirmation, openFormDialog } from '../../ui/dialogs.tsx';
import { SegmentFilter } from '../../ui/filters.tsx';
import { formatCount } from '../../ui/format.ts';
import { Page } from '../../ui/page.tsx';
import { StarPattern } from '../../ui/star.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { CauseForm } from './cause-form.tsx';

const FILTER_LABELS = { active: 'Active', inactive: 'Inactive' };
const THUMBNAIL_PROPS = { w: 72, h: 52, bdrs: 'md', flex: 'none' };

function CauseThumbnail({ photo }: Cause): ReactNode {
  if (photo) return <Image src={getThumbnailPath(photo)} alt="" {...THUMBNAIL_PROPS} />;
  return (
    <StarPattern {...THUMBNAIL_PROPS}>
      <Center h="100%">
        <HandHeart size={22} />
      </Center>
    </StarPattern>
  );
}

function CauseProgress({ title, raisedMinor, goalMinor, donationCount, currency }: Cause): ReactNode {
  return (
    <Box w={{ base: 170, lg: 210 }} py={{ xs: 4 }}>
      <Text c="dimmed" mb={4}>
        <Text span fw={700} c="var(--color-text)">
          {formatMoney(raisedMinor, currency, { omitZeroFraction: true })}
        </Text>{' '}
        of {formatMoney(goalMinor, currency, { omitZeroFraction: true })}
      </Text>
      <Progress
        aria-label={`Progress of ${title}`}
        size={6}
        value={Math.min(100, Math.round((100 * raisedMinor) / goalMinor))}
      />
      <Text size="xs" c="dimmed" mt={4}>
        {formatCount(donationCount, 'donation')}
      </Text>
    </Box>
  );
}

function confirmActivation({ id, title, isActive }: Cause): void {
  const verb = isActive ? 'Deactivate' : 'Activate';
  openConfirmation({
    title: `${verb} this cause?`,
    message: isActive
      ? `“${title}” leaves the app and takes no new donations. What it has raised is kept.`
      : `“${title}” shows in the app and takes donations.`,
    confirmLabel: verb,
    isDestructive: isActive,
    successMessage: isActive ? 'Cause deactivated.' : 'Cause activated.',
    action: (client) => updateCause(client, id, { isActive: !isActive }),
  });
}

const COLUMNS: Column<Cause>[] = [
  {
    header: 'Cause',
    render: (cause) => (
      <TitleCell leading={<CauseThumbnail {...cause} />} title={cause.title} caption={cause.description} />
    ),
  },
  { header: 'Raised', render: (cause) => <CauseProgress {...cause} /> },
  {
    header: 'Status',
    render: ({ isActive }) => (
      <StatusBadge label={isActive ? 'Active' : 'Inactive'} tone={isActive ? 'brand' : 'neutral'} />
    ),
  },
  {
    header: 'Actions',
    kind: 'actions',
    render: (cause) => (
      <Group gap="xs" justify="flex-end" wrap="nowrap">
        <Button
          variant="default"
          size="xs"
          flex="none"
          onClick={() => openFormDialog('Edit cause', <CauseForm cause={cause} currency={cause.currency} />, 'lg')}
        >
          Edit
        </Button>
        <Button variant="default" size="xs" flex="none" w={96} onClick={() => confirmActivation(cause)}>
          {cause.isActive ? 'Deactivate' : 'Activate'}
        </Button>
      </Group>
    ),
  },
];

function NewCauseButton(): ReactNode {
  const currency = useQuery(['payment-settings'], getPaymentSettings).data?.currency;
  return (
    <Button
      leftSection={<Plus size={16} />}
      disabled={!currency}
      onClick={() => currency && openFormDialog('New cause', <CauseForm currency={currency} />, 'lg')}
    >
      New cause
    </Button>
  );
}

export function CausesPage(): ReactNode {
  const { filters, setFilters, clearFilters } = useUrlFilters(adminCausesQuerySchema);
  const list = usePagedQuery(['causes', filters], (client) => listAdminCauses(client, filters));
  return (
    <Page
      title="Causes"
      description="What members can donate to, and how much each has raised."
      actions={<NewCauseButton />}
    >
      <PagedTable
        label="Causes"
        list={list}
        columns={COLUMNS}
        onClearFilters={filters.status ? clearFilters : undefined}
        emptyState={
          <EmptyState
            icon={HandHeart}
            title="No causes yet"
            description="Create one, and members can donate to it from the Give tab."
          />
        }
        toolbar={
          <SegmentFilter
            label="Status"
            anyLabel="All"
            options={FILTER_LABELS}
            value={filters.status}
            onChange={(status) => setFilters({ status })}
          />
        }
      />
    </Page>
  );
}
