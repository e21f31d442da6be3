import { addDays, getLocalDate } from '@halal/domain/time';
import { insertBusiness } from '@halal/server/features/businesses/writes';

export const LONDON = { lat: 51.515, lng: -0.072 };

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

/** Returns the position `distanceMeters` north of `LONDON`. */
export function getPositionAtDistance(distanceMeters) {
  return { lat: LONDON.lat + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE, lng: LONDON.lng };
}

export function createBusiness(server, columns = {}) {
  return insertBusiness(server.database, {
    status: 'approved',
    name: 'Olive Grill',
    category: 'restaurant',
    halal_status: 'declared',
    address: '12 Sample Road, London E1',
    created_at: server.clock.now(),
    ...LONDON,
    ...columns,
  });
}

/** Returns the date in London `dayOffset` days after the server's today. */
export function getRelativeDate(server, dayOffset) {
  return addDays(getLocalDate(server.clock.now(), 'Europe/London'), dayOffset);
}

/** Inserts a published deal that started a week ago and ends in three days. A business needs an owner to show it. */
export async function createDeal(server, business, columns = {}) {
  const [deal] = await server
    .database('deals')
    .insert({
      business_id: business.id,
      title: 'Free tea with any grill',
      description: 'One glass for each main course.',
      starts_on: getRelativeDate(server, -7),
      ends_on: getRelativeDate(server, 3),
      is_published: true,
      created_at: server.clock.now(),
      ...columns,
    })
    .returning('*');
  return deal;
}
