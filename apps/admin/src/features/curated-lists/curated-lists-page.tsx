import { listCuratedLists, orderCuratedLists, type CuratedList } from '@halal/contracts/admin-curated-lists';
import { Anchor, Button, Grid, Text } from '@mantine/core';
import { ListOrdered, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { useAction } from '../../api/use-action.ts';
import { hasFailedToLoad, useQuery } from '../../api/use-query.ts';
import { openFormDialog } from '../../ui/dialogs.tsx';
import { formatCount } from '../../ui/format.ts';
import { Card, CardRow, Page } from '../../ui/page.tsx';
import { ColumnsSkeleton, EmptyState, QueryView } from '../../ui/states.tsx';
import { ListEditor } from './list-editor.tsx';
import { OrderButtons } from './order-buttons.tsx';
import { TitleForm } from './title-form.tsx';

function ListsCard({ lists, selectedId }: { lists: CuratedList[]; selectedId: string }): ReactNode {
  const runner = useAction();
  const listIds = lists.map(({ id }) => id);
  return (
    <Card title="Lists" description="In the order that members see" isFlush>
      {lists.map(({ id, title, businessCount }) => (
        <CardRow key={id} py="xs" bg={id === selectedId ? 'var(--color-brand-soft)' : undefined}>
          <Anchor
            component={Link}
            to={`/curated-lists/${id}`}
            aria-current={id === selectedId}
            c="inherit"
            underline="never"
            flex={1}
            miw={0}
          >
            {title}
            <Text size="xs" c="dimmed" fw={400}>
              {formatCount(businessCount, 'business', 'businesses')}
            </Text>
          </Anchor>
          <OrderButtons name={title} id={id} orderedIds={listIds} runner={runner} saveOrder={orderCuratedLists} />
        </CardRow>
      ))}
    </Card>
  );
}

export function CuratedListsPage(): ReactNode {
  const { id: selectedId } = useParams();
  const query = useQuery(['curated-lists'], listCuratedLists);

  function renderLists(lists: CuratedList[]): ReactNode {
    const [firstList] = lists;
    if (!firstList) {
      return (
        <Card>
          <EmptyState
            icon={ListOrdered}
            title="No lists yet"
            description="Create one, such as “Best for iftar”, and add businesses to it."
          />
        </Card>
      );
    }
    return (
      <Grid gap="lg">
        <Grid.Col span={{ base: 12, sm: 5, lg: 4 }}>
          <ListsCard lists={lists} selectedId={selectedId ?? firstList.id} />
        </Grid.Col>
        <Grid.Col span={{ base: 12, sm: 7, lg: 8 }}>
          <ListEditor listId={selectedId ?? firstList.id} />
        </Grid.Col>
      </Grid>
    );
  }

  const view = (
    <QueryView query={query} skeleton={<ColumnsSkeleton />}>
      {renderLists}
    </QueryView>
  );
  return (
    <Page
      title="Curated lists"
      description="The team's picks, shown in Discover."
      actions={
        <Button leftSection={<Plus size={16} />} onClick={() => openFormDialog('New list', <TitleForm />)}>
          New list
        </Button>
      }
    >
      {hasFailedToLoad(query) ? <Card>{view}</Card> : view}
    </Page>
  );
}
