import { hasErrorCode } from '@halal/contracts/client';
import { Alert, Button, Group, Skeleton, Stack, Text } from '@mantine/core';
import { CircleAlert, CloudOff, SearchX, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../api/error-messages.ts';
import { hasFailedToLoad, type Query } from '../api/use-query.ts';
import { Card, CardRow, Columns, Page, type PageProps } from './page.tsx';
import { StarIcon } from './star.tsx';
import type { Tone } from './theme.ts';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description: string;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({ icon, title, description, tone, action }: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" gap={4} py={64} px="lg" ta="center">
      <StarIcon icon={icon} size={84} tone={tone} />
      <Text size="lg" fw={700} mt="sm">
        {title}
      </Text>
      <Text c="dimmed" maw={420} mb={action ? 'sm' : 0} style={{ textWrap: 'balance' }}>
        {description}
      </Text>
      {action}
    </Stack>
  );
}

export function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No matches"
      description="Nothing fits this search and these filters."
      action={
        <Button variant="default" onClick={onClear}>
          Clear filters
        </Button>
      }
    />
  );
}

export function ErrorAlert({ children }: { children: ReactNode }): ReactNode {
  return (
    <Alert color="danger" icon={<CircleAlert size={18} />} py="sm">
      {children}
    </Alert>
  );
}

const SKELETON_LINE_WIDTHS = ['35%', '80%', '65%', '90%', '55%', '75%', '45%'];
const SKELETON_ROW_COUNT = 3;

export function LinesSkeleton(): ReactNode {
  return (
    <Stack gap="xl" py="xs">
      {SKELETON_LINE_WIDTHS.map((width) => (
        <Skeleton key={width} h={12} w={width} />
      ))}
    </Stack>
  );
}

/** For the rows of a flush card. */
export function RowsSkeleton(): ReactNode {
  return SKELETON_LINE_WIDTHS.slice(0, SKELETON_ROW_COUNT).map((width) => (
    <CardRow key={width} h={47}>
      <Skeleton h={12} w={width} />
    </CardRow>
  ));
}

export function ColumnsSkeleton(): ReactNode {
  const card = (
    <Card>
      <LinesSkeleton />
    </Card>
  );
  return <Columns isEven main={card} side={card} />;
}

function PageSkeleton(): ReactNode {
  return (
    <Stack gap="sm">
      <Skeleton h={14} w={100} />
      <Skeleton h={32} w="35%" />
      <Skeleton h={14} w="50%" mb="sm" />
      <ColumnsSkeleton />
    </Stack>
  );
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  /** For one of several parts of a page, whose error takes a single line. */
  isSection?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows the loading, error or loaded state of `query`. Data already shown stays when a refresh fails. */
export function QueryView<Data>({
  query,
  skeleton = <PageSkeleton />,
  isSection,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { data, error, isValidating, mutate } = query;
  const retryButton = (
    <Button variant="default" loading={isValidating} onClick={() => mutate()}>
      Retry
    </Button>
  );

  const renderAlert = (summary: string): ReactNode => (
    <Alert color="danger" radius="lg" py="xs">
      <Group justify="space-between">
        {summary} {getErrorMessage(error)}
        {retryButton}
      </Group>
    </Alert>
  );

  if (data !== undefined) {
    return (
      <>
        {error !== undefined && renderAlert('This may be out of date.')}
        {children(data)}
      </>
    );
  }
  if (error === undefined) {
    return (
      <div role="status" aria-label="Loading" aria-busy>
        {skeleton}
      </div>
    );
  }
  if (isSection) return renderAlert("This didn't load.");
  if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_request')) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="Not found"
        description="The link may be incomplete or out of date."
      />
    );
  }
  return (
    <div role="alert">
      <EmptyState
        icon={CloudOff}
        tone="danger"
        title="This didn't load"
        description={getErrorMessage(error)}
        action={retryButton}
      />
    </div>
  );
}

type RecordViewProps<Data> = Pick<QueryViewProps<Data>, 'query' | 'children'> & Pick<PageProps, 'title' | 'parent'>;

/** A `QueryView` for a whole page. `title` and `parent` head the page when its record cannot be loaded. */
export function RecordView<Data>({ query, title, parent, children }: RecordViewProps<Data>): ReactNode {
  const view = <QueryView query={query}>{children}</QueryView>;
  if (!hasFailedToLoad(query)) return <Stack gap="lg">{view}</Stack>;
  return (
    <Page title={title} parent={parent}>
      <Card>{view}</Card>
    </Page>
  );
}
