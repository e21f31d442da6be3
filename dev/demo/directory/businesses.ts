import type { Category } from '@halal/contracts/businesses';
import type { OpeningHours, OpeningInterval } from '@halal/domain/opening-hours';
import { addDays, type LocalDate } from '@halal/domain/time';
import type { BusinessChanges, NewBusiness } from '@halal/server/features/businesses/writes';
import type { PhotoTheme } from '../photos/themes.ts';
import type { Random } from '../random.ts';
import { BUSINESS_KINDS, type BusinessKind } from './business-kinds.ts';

export type DemoBusiness = Omit<NewBusiness, 'status' | 'created_at' | 'photos'> & { themes: PhotoTheme[] };

export const CERTIFIERS = ['Thames Halal Council', 'Crescent Standards Board', 'Tayyib Assurance'] as const;

/** Real districts, each with invented streets. `spread` is in degrees of latitude. */
const DISTRICTS = [
  { postcode: 'E1', lat: 51.5175, lng: -0.07, spread: 0.007 },
  { postcode: 'E1', lat: 51.5175, lng: -0.055, spread: 0.007 },
  { postcode: 'EC3', lat: 51.516, lng: -0.083, spread: 0.006 },
  { postcode: 'E2', lat: 51.528, lng: -0.066, spread: 0.008 },
  { postcode: 'E3', lat: 51.524, lng: -0.03, spread: 0.009 },
  { postcode: 'EC1', lat: 51.526, lng: -0.098, spread: 0.008 },
  { postcode: 'E8', lat: 51.546, lng: -0.07, spread: 0.009 },
  { postcode: 'SE1', lat: 51.495, lng: -0.085, spread: 0.007 },
  { postcode: 'E7', lat: 51.543, lng: 0.025, spread: 0.012 },
  { postcode: 'W2', lat: 51.519, lng: -0.166, spread: 0.008 },
];
const STREET_NAMES = ['Weavers', 'Lantern', 'Mulberry', 'Saffron', 'Foundry', 'Tenter', 'Almond', 'Dyers', 'Quince'];
const STREET_TYPES = ['Road', 'Street', 'Lane', 'Row', 'Parade', 'Yard'];

/** A degree of longitude is this much shorter than one of latitude in London. */
const LONGITUDE_SCALE = 0.62;

function createInterval(opensAtHour: number, closesAtHour: number): OpeningInterval {
  return { opensAt: opensAtHour * 60, closesAt: closesAtHour * 60 };
}

function createHours(weekday: OpeningInterval[], friday = weekday, saturday = friday, sunday = weekday): OpeningHours {
  return { weekly: [weekday, weekday, weekday, weekday, friday, saturday, sunday], overrides: [] };
}

export const ALL_DAY_HOURS = createHours([createInterval(7, 23)], [createInterval(7, 25)]);

const SHOP_HOURS = [
  createHours([createInterval(9, 18)], [createInterval(9, 12.5), createInterval(14, 18)], [createInterval(9, 18)], []),
  createHours([createInterval(10, 19)], undefined, undefined, [createInterval(11, 17)]),
  createHours([createInterval(8, 20)]),
];
const HOURS_BY_CATEGORY: Record<Category, OpeningHours[]> = {
  restaurant: [
    ALL_DAY_HOURS,
    createHours([createInterval(8, 22.5)]),
    createHours([createInterval(11, 23)], [createInterval(14, 26)], [createInterval(11, 26)]),
    createHours([createInterval(12, 15), createInterval(17.5, 23)], undefined, [createInterval(12, 23)]),
  ],
  cafe: [ALL_DAY_HOURS, createHours([createInterval(7, 18)]), createHours([createInterval(8, 24)])],
  grocery: [createHours([createInterval(7, 22)]), createHours([createInterval(0, 24)]), ...SHOP_HOURS],
  fashion: SHOP_HOURS,
  services: SHOP_HOURS,
  other: SHOP_HOURS,
};

function generateLocation(random: Random): Pick<DemoBusiness, 'lat' | 'lng' | 'address'> {
  const { postcode, lat, lng, spread } = random.pickItem(DISTRICTS);
  // The difference of two uniform values is densest at the district's center.
  const generateOffset = (): number => (random.nextFraction() - random.nextFraction()) * spread;
  const street = `${random.pickItem(STREET_NAMES)} ${random.pickItem(STREET_TYPES)}`;
  return {
    lat: Number((lat + generateOffset()).toFixed(5)),
    lng: Number((lng + generateOffset() / LONGITUDE_SCALE).toFixed(5)),
    address: `${random.nextInteger(1, 180)} ${street}, London ${postcode}`,
  };
}

function generateFoodDetails(random: Random, today: LocalDate): BusinessChanges {
  const isMuslimOwned = random.nextBoolean(0.7);
  if (random.nextBoolean(0.45)) {
    const isWholeMenu = isMuslimOwned || random.nextBoolean(0.4);
    return {
      halal_status: 'declared',
      is_muslim_owned: isMuslimOwned,
      menu_scope: isWholeMenu ? 'whole' : 'partial',
      serves_alcohol: isWholeMenu ? random.pickItem([false, false, null]) : true,
    };
  }
  return {
    halal_status: 'certified',
    is_muslim_owned: isMuslimOwned,
    certifier: random.pickItem(CERTIFIERS),
    certificate_number: `DEMO-${random.nextInteger(10_000, 99_999)}`,
    // About one in twenty has expired, and as many expire within 30 days.
    certificate_expires_on: addDays(today, random.nextInteger(-30, 540)),
    menu_scope: 'whole',
    serves_alcohol: false,
    is_hand_slaughtered: random.pickItem([true, true, null]),
  };
}

function generateBusiness(random: Random, today: LocalDate, kind: BusinessKind, name: string): DemoBusiness {
  const { category, cuisines, themes } = kind;
  const sellsFood = ['restaurant', 'cafe', 'grocery'].includes(category);
  const coverIndex = random.nextInteger(0, themes.length - 1);
  return {
    name,
    category,
    cuisines: cuisines.slice(0, random.nextInteger(1, 2)),
    halal_status: 'muslimOwned',
    ...(sellsFood && generateFoodDetails(random, today)),
    ...generateLocation(random),
    has_prayer_space: random.pickItem([true, false, null]),
    checked_on: addDays(today, -random.nextInteger(3, 200)),
    // Ofcom reserves 020 7946 0000 to 0999 for drama.
    phone: `+44 20 7946 0${random.nextInteger(100, 999)}`,
    website: random.nextBoolean(0.5) ? `https://example.com/demo/${random.nextInteger(1000, 9999)}` : null,
    hours: random.nextBoolean(0.95) ? random.pickItem(HOURS_BY_CATEGORY[category]) : null,
    themes: random.nextBoolean(0.93) ? [...themes.slice(coverIndex), ...themes.slice(0, coverIndex)] : [],
  };
}

export function generateBusinesses(random: Random, today: LocalDate): DemoBusiness[] {
  return BUSINESS_KINDS.flatMap((kind) =>
    kind.names.split(',').map((name) => generateBusiness(random, today, kind, name.trim())),
  );
}
