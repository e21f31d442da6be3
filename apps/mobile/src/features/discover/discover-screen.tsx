import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function DiscoverScreen(): ReactNode {
  return <Screen title="Discover">{null}</Screen>;
}
