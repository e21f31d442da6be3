import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MoonStar from 'lucide-react-native/icons/moon-star';
import WineOff from 'lucide-react-native/icons/wine-off';
import type { IconSource } from '../../ui/icon.tsx';

interface ToggleFilter {
  name: 'certified' | 'muslimOwned' | 'openNow' | 'noAlcohol' | 'prayerSpace';
  label: string;
  icon: IconSource;
  /** Always has a chip. The others have one while they are on. */
  isPrimary?: boolean;
}

export const TOGGLE_FILTERS: ToggleFilter[] = [
  { name: 'certified', label: 'Certified', icon: BadgeCheck, isPrimary: true },
  { name: 'muslimOwned', label: 'Muslim-owned', icon: MoonStar, isPrimary: true },
  { name: 'openNow', label: 'Open now', icon: Clock },
  { name: 'noAlcohol', label: 'No alcohol', icon: WineOff },
  { name: 'prayerSpace', label: 'Prayer space', icon: DoorOpen },
];
