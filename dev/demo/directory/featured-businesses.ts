import { addDays, type LocalDate } from '@halal/domain/time';
import { ALL_DAY_HOURS, CERTIFIERS, type DemoBusiness } from './businesses.ts';

/** The businesses that other seeds and the screenshots refer to by name. */
export const DEMO_BUSINESS_NAMES = {
  oliveGrill: 'Olive Grill',
  ownersCafe: 'Cardamom Coffee House',
  longName: "Grandmother Khadija's Original Hyderabadi Dum Biryani Palace",
  arabicName: 'مَطْعَم الأمل',
};

export function createFeaturedBusinesses(ownerId: string, today: LocalDate): DemoBusiness[] {
  const ownedBusiness = {
    owner_id: ownerId,
    accepts_payments: true,
    is_muslim_owned: true,
    menu_scope: 'whole',
    serves_alcohol: false,
    hours: ALL_DAY_HOURS,
    checked_on: addDays(today, -12),
  } as const;

  return [
    {
      ...ownedBusiness,
      name: DEMO_BUSINESS_NAMES.oliveGrill,
      category: 'restaurant',
      cuisines: ['turkish'],
      halal_status: 'certified',
      certifier: CERTIFIERS[0],
      certificate_number: 'DEMO-20417',
      certificate_expires_on: addDays(today, 240),
      is_hand_slaughtered: true,
      has_prayer_space: true,
      // 2 km from the demo position, 51.515, -0.072.
      lat: 51.5277,
      lng: -0.0515,
      address: '48 Mulberry Road, London E2',
      phone: '+44 20 7946 0048',
      website: 'https://example.com/demo/olive-grill',
      themes: ['restaurant-adana', 'restaurant-kofta', 'restaurant-hummus', 'restaurant-fattoush', 'cafe-baklava'],
    },
    {
      ...ownedBusiness,
      name: DEMO_BUSINESS_NAMES.ownersCafe,
      category: 'cafe',
      cuisines: ['coffee', 'dessert'],
      halal_status: 'declared',
      is_declared_by_owner: true,
      lat: 51.5172,
      lng: -0.0694,
      address: '7 Lantern Yard, London E1',
      phone: '+44 20 7946 0007',
      themes: ['cafe-flat-white', 'cafe-kunefe', 'cafe-simit'],
    },
    {
      name: DEMO_BUSINESS_NAMES.longName,
      category: 'restaurant',
      cuisines: ['indian', 'pakistani', 'curry'],
      halal_status: 'certified',
      certifier: CERTIFIERS[1],
      certificate_number: 'DEMO-31988',
      certificate_expires_on: addDays(today, -9),
      is_muslim_owned: true,
      lat: 51.5189,
      lng: -0.0651,
      address: 'Unit 14, The Old Weavers Hall, 120–126 Tenter Parade, London E1',
      hours: ALL_DAY_HOURS,
      themes: ['restaurant-biryani', 'restaurant-samosa'],
    },
    {
      name: DEMO_BUSINESS_NAMES.arabicName,
      category: 'restaurant',
      cuisines: ['yemeni', 'middle eastern'],
      halal_status: 'declared',
      lat: 51.5137,
      lng: -0.0662,
      address: '31 Almond Street, London E1',
      themes: [],
    },
  ];
}
