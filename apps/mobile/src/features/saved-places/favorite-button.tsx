import type { BusinessSummary } from '@halal/contracts/businesses';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button.tsx';
import { useEditPlace, useSavedPlace } from './hooks.ts';

interface FavoriteButtonProps {
  business: BusinessSummary;
  variant?: 'plain' | 'floating';
}

export function FavoriteButton({ business, variant = 'plain' }: FavoriteButtonProps): ReactNode {
  const isFavorite = useSavedPlace(business.id)?.favorite ?? false;
  const editPlace = useEditPlace(business);
  if (!business.isAvailable && !isFavorite) return null;

  const idleColor = variant === 'plain' ? 'textMuted' : 'text';
  return (
    <IconButton
      icon={Bookmark}
      variant={variant}
      color={isFavorite ? 'brand' : idleColor}
      isFilled={isFavorite}
      isSelected={isFavorite}
      accessibilityLabel={isFavorite ? `Remove ${business.name} from favorites` : `Add ${business.name} to favorites`}
      onPress={() => editPlace({ favorite: !isFavorite })}
    />
  );
}
