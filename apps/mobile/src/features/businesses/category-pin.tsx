import type { Category } from '@halal/contracts/businesses';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon.tsx';
import { MarkerCircle } from '../../ui/marker-circle.tsx';
import { CATEGORY_STYLES } from './categories.ts';

export function CategoryPin({ category, isSelected }: { category: Category; isSelected?: boolean }): ReactNode {
  const { color, icon } = CATEGORY_STYLES[category];
  const size = isSelected ? 48 : 32;
  return (
    <MarkerCircle size={size} color={color}>
      <Icon source={icon} size={size / 2} color="onHero" />
    </MarkerCircle>
  );
}
