import type { Listing, ListingChange, ListingChangeKind } from '@halal/contracts/listings';
import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Phone from 'lucide-react-native/icons/phone';
import Store from 'lucide-react-native/icons/store';
import type { IconSource } from '../../ui/icon.tsx';

export type SectionName = 'photos' | 'hours' | 'contact' | ListingChangeKind;

/** The parts of a listing, as the listing editor and the application name them. */
export const SECTION_HEADINGS: Record<SectionName, { title: string; icon: IconSource }> = {
  photos: { title: 'Photos', icon: Images },
  hours: { title: 'Opening hours', icon: Clock },
  contact: { title: 'Contact', icon: Phone },
  name: { title: 'Name and category', icon: Store },
  location: { title: 'Location', icon: MapPin },
  halal: { title: 'Halal details', icon: MoonStar },
  payout: { title: 'Payout account', icon: Landmark },
};

export function findChange(listing: Listing, kind: ListingChangeKind): ListingChange | undefined {
  return listing.changes.find((change) => change.kind === kind);
}
