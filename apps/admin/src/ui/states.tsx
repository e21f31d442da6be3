import { hasErrorCode } from '@halal/contracts/client';
import { Alert, Button, Group, Skeleton, Stack, Text } from '@mantine/core';
import { CircleAlert, CloudOff, SearchX, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../api/error-messages.ts';
import type { Query } from '../api/use-query.ts';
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
      <Text c="dimmed" maw={380} mb={action ? 'sm' : 0}>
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

function DetailSkeleton(): ReactNode {
  return (
    <Stack>
      <Skeleton h={32} w="40%" />
      <Skeleton h={180} radius="lg" />
      <Skeleton h={260} radius="lg" />
    </Stack>
  );
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the loading, error or loaded state of `query`. Data already shown stays when a refresh fails. */
export function QueryView<Data>({ query, skeleton = <DetailSkeleton />, children }: QueryViewProps<Data>): ReactNode {
  const { data, error, isValidating, mutate } = query;
  const retryButton = (
    <Button variant="default" loading={isValidating} onClick={() => mutate()}>
      Retry
    </Button>
  );

  if (data !== undefined) {
    return (
      <>
        {error !== undefined && (
          <ErrorAlert>
            <Group justify="space-between">
              This may be out of date. {getErrorMessage(error)}
              {retryButton}
            </Group>
          </ErrorAlert>
        )}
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
