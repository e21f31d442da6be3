import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function SavedScreen(): ReactNode {
  return <Screen title="Saved">{null}</Screen>;
}
