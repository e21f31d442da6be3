import { approveApplication } from '@halal/contracts/admin-applications';
import { resubmitApplication, submitApplication, withdrawApplication } from '@halal/contracts/applications';
import { beforeEach, expect, test } from 'vitest';
import {
  buildApplicationBody,
  createApplication,
  DECLARED_DECISION,
} from '../../../../../test/factories/applications.ts';
import { createBusiness } from '../../../../../test/factories/businesses.ts';
import { recommendBusiness } from '../../../../../test/factories/recommendations.ts';
import { runWhileRowIsLocked } from '../../../../../test/harness/database-locks.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';

const server = await setUpTestServer();

let applicant;
let admin;

beforeEach(async () => {
  applicant = await server.createMember();
  admin = await server.createAdmin();
});

async function getDownloadStatus(path) {
  return (await fetch(server.apiUrl + path, { headers: { authorization: `Bearer ${applicant.token}` } })).status;
}

test('a withdrawal closes the application and erases its payout details', async () => {
  const { id } = await createApplication(applicant);

  await withdrawApplication(applicant.client, id);

  expect(await server.database('applications')).toMatchObject([
    { status: 'rejected', is_withdrawn: true, encrypted_payout_details: null },
  ]);
});

test('a withdrawal deletes the evidence without waiting for it to age', async () => {
  const { id, ownershipEvidence } = await createApplication(applicant);

  await withdrawApplication(applicant.client, id);
  await server.runQueuedJobs();

  expect(await getDownloadStatus(ownershipEvidence[0])).toBe(404);
});

test('a withdrawal keeps evidence that another application uses', async () => {
  const body = await buildApplicationBody(applicant);
  const { id } = await submitApplication(applicant.client, body);
  await submitApplication(applicant.client, { ...body, details: { ...body.details, name: 'Saffron Kitchen' } });

  await withdrawApplication(applicant.client, id);
  await server.runQueuedJobs();

  expect(await getDownloadStatus(body.ownershipEvidence[0])).toBe(200);
});

test('a withdrawn new business no longer makes a recommendation a duplicate', async () => {
  const { id, details } = await createApplication(applicant);

  await withdrawApplication(applicant.client, id);

  expect(await recommendBusiness(applicant, { name: details.name })).toMatchObject({ status: 'pending' });
});

test('a withdrawn claim leaves the listing unchanged', async () => {
  const business = await createBusiness(server);
  const { id } = await createApplication(applicant, { claimedBusinessId: business.id });

  await withdrawApplication(applicant.client, id);

  expect(await server.database('businesses')).toEqual([business]);
});

test('a repeated withdrawal returns the same application', async () => {
  const { id } = await createApplication(applicant);
  const withdrawnApplication = await withdrawApplication(applicant.client, id);

  expect(await withdrawApplication(applicant.client, id)).toEqual(withdrawnApplication);
});

test('a withdrawn application can be resubmitted', async () => {
  const { id } = await createApplication(applicant);
  await withdrawApplication(applicant.client, id);

  const application = await resubmitApplication(applicant.client, id, await buildApplicationBody(applicant));

  expect(application).toMatchObject({ status: 'submitted', isWithdrawn: false });
});

test('an approval during a withdrawal is refused', async () => {
  const { id } = await createApplication(applicant);

  const results = await runWhileRowIsLocked(server, 'applications', { id }, [
    () => withdrawApplication(applicant.client, id),
    () => approveApplication(admin.client, id, DECLARED_DECISION),
  ]);

  expect(results).toMatchObject([{ isWithdrawn: true }, { status: 409, code: 'already_decided' }]);
});

test('a withdrawal during an approval is refused', async () => {
  const { id } = await createApplication(applicant);

  const results = await runWhileRowIsLocked(server, 'applications', { id }, [
    () => approveApplication(admin.client, id, DECLARED_DECISION),
    () => withdrawApplication(applicant.client, id),
  ]);

  expect(results).toMatchObject([{ status: 'approved' }, { status: 409, code: 'already_decided' }]);
});
