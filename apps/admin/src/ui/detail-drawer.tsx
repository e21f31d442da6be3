import { Drawer } from '@mantine/core';
import { useModals } from '@mantine/modals';
import { useDeferredValue, type ReactNode } from 'react';
import { useDrawerState } from '../api/use-url-state.ts';

interface DetailDrawerProps {
  title: string;
  children: (id: string) => ReactNode;
}

/** Shows the row that the query string's `open` names beside its table. */
export function DetailDrawer({ title, children }: DetailDrawerProps): ReactNode {
  const { openId, closeDrawer } = useDrawerState();
  const hasOpenDialog = useModals().modals.length > 0;
  // Deferred, because the key press that closes a dialog would otherwise go on to close the drawer beneath it.
  const hadOpenDialog = useDeferredValue(hasOpenDialog);
  return (
    <Drawer
      opened={openId !== null}
      onClose={closeDrawer}
      closeOnEscape={!hasOpenDialog && !hadOpenDialog}
      title={title}
      size={560}
      zIndex={150}
    >
      {openId && children(openId)}
    </Drawer>
  );
}
