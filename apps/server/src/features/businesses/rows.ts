import type {
  BusinessProfile,
  BusinessStatus,
  BusinessSummary,
  Category,
  MenuScope,
} from '@halal/contracts/businesses';
import { isCertificateExpired, type HalalStatus } from '@halal/domain/halal-status';
import type { OpeningHours } from '@halal/domain/opening-hours';
import { getLocalDate, type LocalDate } from '@halal/domain/time';

export interface BusinessRow {
  id: string;
  owner_id: string | null;
  status: BusinessStatus;
  name: string;
  search_name: string;
  category: Category;
  cuisines: string[];
  halal_status: HalalStatus;
  is_declared_by_owner: boolean;
  is_muslim_owned: boolean;
  certifier: string | null;
  certificate_number: string | null;
  certificate_expires_on: LocalDate | null;
  menu_scope: MenuScope | null;
  serves_alcohol: boolean | null;
  is_hand_slaughtered: boolean | null;
  has_prayer_space: boolean | null;
  checked_on: LocalDate | null;
  source_attribution: string | null;
  lat: number;
  lng: number;
  time_zone: string;
  address: string | null;
  phone: string | null;
  website: string | null;
  hours: OpeningHours | null;
  photos: string[];
  accepts_payments: boolean;
  /** Columns that an owner or administrator has set, which imports leave unchanged. */
  edited_columns: string[];
  created_at: Date;
}

/** A business in any other status is part of an application, and has never been public. */
export function hasBeenListed({ status }: Pick<BusinessRow, 'status'>): boolean {
  return status === 'approved' || status === 'suspended';
}

/** The columns of a card or a row. Directory lists select only these. */
export const SUMMARY_COLUMNS = [
  'id',
  'status',
  'name',
  'category',
  'cuisines',
  'halal_status',
  'certificate_expires_on',
  'is_declared_by_owner',
  'is_muslim_owned',
  'lat',
  'lng',
  'address',
  'time_zone',
  'hours',
  'photos',
] as const;
export type BusinessSummaryRow = Pick<BusinessRow, (typeof SUMMARY_COLUMNS)[number]>;

export function toBusinessSummary(row: BusinessSummaryRow, now: Date): BusinessSummary {
  const isExpired =
    row.halal_status === 'certified' &&
    isCertificateExpired(row.certificate_expires_on, getLocalDate(now, row.time_zone));
  return {
    id: row.id,
    name: row.name,
    category: row.category,
    cuisines: row.cuisines,
    halalStatus: isExpired ? 'declared' : row.halal_status,
    isCertificateExpired: isExpired,
    isDeclaredByOwner: row.is_declared_by_owner,
    isMuslimOwned: row.is_muslim_owned,
    lat: row.lat,
    lng: row.lng,
    address: row.address,
    timeZone: row.time_zone,
    hours: row.hours,
    coverPhoto: row.photos[0] ?? null,
    isAvailable: row.status === 'approved',
  };
}

export function toBusinessProfile(row: BusinessRow, now: Date): BusinessProfile {
  return {
    ...toBusinessSummary(row, now),
    menuScope: row.menu_scope,
    servesAlcohol: row.serves_alcohol,
    isHandSlaughtered: row.is_hand_slaughtered,
    hasPrayerSpace: row.has_prayer_space,
    photos: row.photos,
    certifier: row.certifier,
    certificateNumber: row.certificate_number,
    certificateExpiresOn: row.certificate_expires_on,
    checkedOn: row.checked_on,
    phone: row.phone,
    website: row.website,
    sourceAttribution: row.source_attribution,
    hasOwner: row.owner_id !== null,
  };
}
