import { Box, type BoxProps } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import classes from './star.module.css';
import type { Tone } from './theme.ts';

const ICON_SCALE = 0.42;

interface StarIconProps {
  icon: LucideIcon;
  size: number;
  tone?: Tone;
  isFilled?: boolean;
}

/** An icon on the product's motif, the eight-pointed star. */
export function StarIcon({ icon: Icon, size, tone = 'brand', isFilled = false }: StarIconProps): ReactNode {
  return (
    <Box
      className={classes.star}
      w={size}
      h={size}
      bg={isFilled ? `var(--color-${tone})` : `var(--color-${tone}-soft)`}
      c={isFilled ? 'var(--color-on-fill)' : tone}
    >
      <Icon size={Math.round(size * ICON_SCALE)} />
    </Box>
  );
}

/** A surface with the faint star pattern and white text, in both color schemes. */
export function StarPattern(props: BoxProps & { children?: ReactNode }): ReactNode {
  return <Box className={classes.pattern} {...props} />;
}
