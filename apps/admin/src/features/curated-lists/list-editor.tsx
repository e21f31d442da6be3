import {
  addCuratedBusiness,
  deleteCuratedList,
  getCuratedList,
  orderCuratedBusinesses,
  removeCuratedBusiness,
  type CuratedListDetail,
} from '@halal/contracts/admin-curated-lists';
import type { BusinessSummary } from '@halal/contracts/businesses';
import { ActionIcon, Badge, Box, Button, Group, Skeleton } from '@mantine/core';
import { Store, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { useAction } from '../../api/use-action.ts';
import { useQuery } from '../../api/use-query.ts';
import { openConfirmation, openFormDialog } from '../../ui/dialogs.tsx';
import { Card, CardRow } from '../../ui/page.tsx';
import { EmptyState, QueryView } from '../../ui/states.tsx';
import { BusinessCell } from '../businesses/business-cell.tsx';
import { BusinessPicker } from '../businesses/business-picker.tsx';
import { OrderButtons } from './order-buttons.tsx';
import { TitleForm } from './title-form.tsx';

function ListActions({ list }: { list: CuratedListDetail }): ReactNode {
  const navigate = useNavigate();
  const confirmDeletion = (): void =>
    openConfirmation({
      title: 'Delete this list?',
      message: `“${list.title}” disappears from Discover. Its businesses stay in the directory.`,
      confirmLabel: 'Delete',
      isDestructive: true,
      successMessage: 'List deleted.',
      action: async (client) => {
        await deleteCuratedList(client, list.id);
        await navigate('/curated-lists', { replace: true });
      },
    });
  return (
    <Group gap="xs" wrap="nowrap" flex="none">
      <Button variant="default" size="xs" onClick={() => openFormDialog('Rename list', <TitleForm list={list} />)}>
        Rename
      </Button>
      <Button variant="default" size="xs" c="danger" onClick={confirmDeletion}>
        Delete
      </Button>
    </Group>
  );
}

function ListCard({ list }: { list: CuratedListDetail }): ReactNode {
  const runner = useAction();
  const businessIds = list.businesses.map(({ id }) => id);

  const confirmRemoval = (business: BusinessSummary): void =>
    openConfirmation({
      title: 'Remove from this list?',
      message: `${business.name} leaves “${list.title}”, and stays in the directory.`,
      confirmLabel: 'Remove',
      isDestructive: true,
      successMessage: 'Removed from the list.',
      action: (client) => removeCuratedBusiness(client, list.id, business.id),
    });

  return (
    <Card title={list.title} actions={<ListActions list={list} />} isFlush>
      <CardRow grow>
        <BusinessPicker
          label="Add a business by name"
          excludedIds={businessIds}
          onPick={({ id, name }) =>
            runner.run((client) => addCuratedBusiness(client, list.id, id), `${name} was added.`)
          }
        />
      </CardRow>
      {list.businesses.length === 0 && (
        <EmptyState
          icon={Store}
          title="This list is empty"
          description="Search above to add a business. Members don't see an empty list."
        />
      )}
      {list.businesses.map((business) => (
        <CardRow key={business.id} gap={4} py="xs">
          <Box flex={1} miw={0}>
            <BusinessCell business={business} />
          </Box>
          {!business.isAvailable && <Badge color="danger">Suspended</Badge>}
          <OrderButtons
            name={business.name}
            id={business.id}
            orderedIds={businessIds}
            runner={runner}
            saveOrder={(client, ids) => orderCuratedBusinesses(client, list.id, ids)}
          />
          <ActionIcon aria-label={`Remove ${business.name}`} onClick={() => confirmRemoval(business)}>
            <X size={16} />
          </ActionIcon>
        </CardRow>
      ))}
    </Card>
  );
}

export function ListEditor({ listId }: { listId: string }): ReactNode {
  const query = useQuery(['curated-list', listId], (client) => getCuratedList(client, listId));
  return (
    <QueryView query={query} skeleton={<Skeleton h={420} radius="lg" />}>
      {(list) => <ListCard list={list} />}
    </QueryView>
  );
}
