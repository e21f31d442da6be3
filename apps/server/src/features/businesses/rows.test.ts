import { getBusinessDetail } from '@halal/contracts/discover';
import { expect, test } from 'vitest';
import { createBusiness } from '../../../../../test/factories/businesses.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';

const server = await setUpTestServer();

test.each([
  ['2027-03-01T15:59:00Z', { halalStatus: 'certified', isCertificateExpired: false }],
  ['2027-03-01T16:00:00Z', { halalStatus: 'declared', isCertificateExpired: true }],
])('at %s, a Singapore certificate that expires on 1 March shows as %o', async (time, expectedStatus) => {
  server.clock.setTime(time);
  const business = await createBusiness(server, {
    lat: 1.3,
    lng: 103.85,
    halal_status: 'certified',
    certifier: 'Sample Halal Board',
    certificate_expires_on: '2027-03-01',
  });

  expect(await getBusinessDetail(server.guestClient, business.id)).toMatchObject(expectedStatus);
});
