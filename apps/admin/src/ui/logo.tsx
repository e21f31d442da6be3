import { Group, Text } from '@mantine/core';
import { MapPin } from 'lucide-react';
import type { ReactNode } from 'react';
import { StarIcon } from './star.tsx';

export function Logo(): ReactNode {
  return (
    <Group gap="xs" wrap="nowrap">
      <StarIcon icon={MapPin} size={36} isFilled />
      <div>
        <Text size="md" fw={800} lh={1.2}>
          Halal Directory
        </Text>
        <Text size="xs" c="dimmed" lh={1.2}>
          Team console
        </Text>
      </div>
    </Group>
  );
}
