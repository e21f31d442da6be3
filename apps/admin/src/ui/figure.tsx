import { Flex, Skeleton, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { StarPattern } from './star.tsx';

const ROW_RADIUS = 22;

interface FigureProps {
  label: string;
  value: string;
  caption?: string;
}

/** A headline number. It takes its color from its surface. */
export function Figure({ label, value, caption }: FigureProps): ReactNode {
  return (
    <div role="group" aria-label={label}>
      <Text fw={600}>{label}</Text>
      <Text fz={28} fw={800} lh={1.3}>
        {value}
      </Text>
      {caption && (
        <Text size="xs" opacity={0.85}>
          {caption}
        </Text>
      )}
    </div>
  );
}

/** A page's headline numbers, on the star pattern. */
export function FigureRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <StarPattern p="lg" bdrs={ROW_RADIUS}>
      <Flex wrap="wrap" rowGap="md" columnGap={{ base: 32, xs: 64 }}>
        {children}
      </Flex>
    </StarPattern>
  );
}

export function FigureRowSkeleton(): ReactNode {
  return <Skeleton h={114} radius={ROW_RADIUS} />;
}
