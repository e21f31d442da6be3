import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Tone } from './theme.ts';

export interface StatusStyle {
  label: string;
  tone: Tone;
}

export function StatusBadge({ label, tone }: StatusStyle): ReactNode {
  return <Badge color={tone}>{label}</Badge>;
}
