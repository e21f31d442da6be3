import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function DashboardScreen(): ReactNode {
  return <Screen title="Business">{null}</Screen>;
}
