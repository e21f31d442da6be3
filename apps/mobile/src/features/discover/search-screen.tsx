import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function SearchScreen(): ReactNode {
  return <Screen title="Search">{null}</Screen>;
}
