import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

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
