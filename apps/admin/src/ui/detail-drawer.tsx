import { Drawer } from '@mantine/core';
import { useModals } from '@mantine/modals';
import { useEffect, useState, type ReactNode } from 'react';
import { useDrawerState } from '../api/use-url-state.ts';

interface DetailDrawerProps {
  title: string;
  children: (id: string) => ReactNode;
}

/** Stays true until the event that closed the last dialog has been dispatched, so that one Escape closes one layer. */
function useIsBehindDialog(): boolean {
  const hasOpenDialog = useModals().modals.length > 0;
  const [isBehindDialog, setIsBehindDialog] = useState(false);
  if (hasOpenDialog && !isBehindDialog) setIsBehindDialog(true);
  useEffect(() => {
    if (hasOpenDialog) return undefined;
    const timer = setTimeout(() => setIsBehindDialog(false));
    return () => clearTimeout(timer);
  }, [hasOpenDialog]);
  return isBehindDialog;
}

/** Shows the row that the query string's `open` names beside its table. */
export function DetailDrawer({ title, children }: DetailDrawerProps): ReactNode {
  const { openId, closeDrawer } = useDrawerState();
  const isBehindDialog = useIsBehindDialog();
  return (
    <Drawer
      opened={openId !== null}
      onClose={closeDrawer}
      closeOnEscape={!isBehindDialog}
      title={title}
      size={560}
      zIndex={150}
    >
      {openId && children(openId)}
    </Drawer>
  );
}
