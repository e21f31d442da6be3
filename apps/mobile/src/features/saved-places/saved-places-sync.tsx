import type { ReactNode } from 'react';

export function SavedPlacesSync(): ReactNode {
  return null;
}
