import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function GiveScreen(): ReactNode {
  return <Screen title="Give">{null}</Screen>;
}
