import { Button, type ButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { create } from 'zustand';

const useUploadStore = create(() => ({ pendingUploadCount: 0 }));

/** Disables `SubmitButton` while `upload` runs, because a form saved meanwhile would lack the uploaded file. */
export async function blockSubmitDuring(upload: () => Promise<unknown>): Promise<void> {
  useUploadStore.setState((state) => ({ pendingUploadCount: state.pendingUploadCount + 1 }));
  try {
    await upload();
  } finally {
    useUploadStore.setState((state) => ({ pendingUploadCount: state.pendingUploadCount - 1 }));
  }
}

export function SubmitButton(props: ButtonProps): ReactNode {
  const isUploading = useUploadStore((state) => state.pendingUploadCount > 0);
  return <Button type="submit" disabled={isUploading} {...props} />;
}
