import type { BusinessSummary } from '@halal/contracts/businesses';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button.tsx';
import { useEditPlace } from './hooks.ts';

/** The filled heart of a row in Reacted. Pressing it removes the reaction. */
export function ReactionButton({ business }: { business: BusinessSummary }): ReactNode {
  const editPlace = useEditPlace(business);
  return (
    <IconButton
      icon={Heart}
      variant="plain"
      color="brand"
      isFilled
      isSelected
      accessibilityLabel={`Remove your heart from ${business.name}`}
      onPress={() => editPlace({ reacted: false })}
    />
  );
}
