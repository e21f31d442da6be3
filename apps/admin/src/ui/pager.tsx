import { Button, Text } from '@mantine/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';
import type { PagedQuery } from '../api/use-paged-query.ts';
import { formatCount } from './format.ts';
import { CardRow } from './page.tsx';

/** Renders nothing when everything fits on one page. */
export function Pager<Item>({ list }: { list: PagedQuery<Item> }): ReactNode {
  const { query, showPreviousPage, showNextPage } = list;
  if (!showPreviousPage && !showNextPage) return null;
  return (
    <CardRow gap="xs">
      <Text c="dimmed" flex={1}>
        {query.data && `${formatCount(query.data.items.length, 'result')} on this page`}
      </Text>
      <Button
        variant="default"
        size="xs"
        leftSection={<ChevronLeft size={14} />}
        disabled={!showPreviousPage}
        onClick={showPreviousPage}
      >
        Previous
      </Button>
      <Button
        variant="default"
        size="xs"
        rightSection={<ChevronRight size={14} />}
        disabled={!showNextPage}
        onClick={showNextPage}
      >
        Next
      </Button>
    </CardRow>
  );
}
