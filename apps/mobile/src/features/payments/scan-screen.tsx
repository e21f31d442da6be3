import type { ReactNode } from 'react';
import { Screen } from '../../ui/screen.tsx';

export function ScanScreen(): ReactNode {
  return <Screen title="Scan to pay">{null}</Screen>;
}
