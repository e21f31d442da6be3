import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function FiltersScreen(): ReactNode {
  return <Screen title="Filters">{null}</Screen>;
}
