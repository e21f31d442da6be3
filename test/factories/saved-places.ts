import { syncSavedPlaces } from '@halal/contracts/saved-places';
import { createBusiness } from './businesses.ts';

/** Sends `changes` as a device with a correct clock would. `updatedAt` defaults to the server's time. */
export function sendChanges(server, member, changes, bodyFields = {}) {
  const deviceTime = server.clock.now().toISOString();
  const datedChanges = changes.map((change) => ({ updatedAt: deviceTime, ...change }));
  return syncSavedPlaces(member.client, { deviceTime, changes: datedChanges, ...bodyFields });
}

export function sendVisit(server, member, business, visitedAt = server.clock.now().toISOString()) {
  return sendChanges(server, member, [{ businessId: business.id, visitedAt }]);
}

export function createNumberedBusinesses(server, businessCount, columns = {}) {
  return Promise.all(
    Array.from({ length: businessCount }, (_, index) => createBusiness(server, { name: `Cafe ${index}`, ...columns })),
  );
}
