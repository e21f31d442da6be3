import type { BadgeKey } from '@halal/domain/badges';
import Binoculars from 'lucide-react-native/icons/binoculars';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Sun from 'lucide-react-native/icons/sun';
import Utensils from 'lucide-react-native/icons/utensils';
import type { IconSource } from '../../ui/icon.tsx';

export const BADGE_ICONS: Record<BadgeKey, IconSource> = {
  culinaryExplorer: Utensils,
  weekendWarrior: Sun,
  communityGiver: HandHeart,
  scout: Binoculars,
};
