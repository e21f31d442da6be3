import type { ApiClient } from '@halal/contracts/client';
import { ActionIcon, Group } from '@mantine/core';
import { ArrowDown, ArrowUp } from 'lucide-react';
import type { ReactNode } from 'react';
import type { ActionRunner } from '../../api/use-action.ts';

const DIRECTIONS = [
  { label: 'up', offset: -1, icon: ArrowUp },
  { label: 'down', offset: 1, icon: ArrowDown },
];

interface OrderButtonsProps {
  name: string;
  id: string;
  orderedIds: string[];
  /** Shared by all rows, so that a second move waits for the order that the first one saved. */
  runner: ActionRunner;
  saveOrder: (client: ApiClient, ids: string[]) => Promise<void>;
}

export function OrderButtons({ name, id, orderedIds, runner, saveOrder }: OrderButtonsProps): ReactNode {
  const index = orderedIds.indexOf(id);
  return (
    <Group gap={0} wrap="nowrap" pos="relative">
      {DIRECTIONS.map(({ label, offset, icon: Icon }) => {
        const canMove = orderedIds[index + offset] !== undefined;
        const moveItem = async (): Promise<void> => {
          if (!canMove || runner.isRunning) return;
          await runner.run((client) =>
            saveOrder(client, orderedIds.toSpliced(index, 1).toSpliced(index + offset, 0, id)),
          );
        };
        // With `disabled`, the button would lose the keyboard focus when its row reaches either end.
        return (
          <ActionIcon
            key={label}
            aria-label={`Move ${name} ${label}`}
            aria-disabled={!canMove}
            opacity={canMove ? 1 : 0.3}
            onClick={moveItem}
          >
            <Icon size={16} />
          </ActionIcon>
        );
      })}
    </Group>
  );
}
