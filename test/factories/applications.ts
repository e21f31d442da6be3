import { approveApplication } from '@halal/contracts/admin-applications';
import { submitApplication } from '@halal/contracts/applications';
import { uploadFile } from '@halal/contracts/uploads';
import { LONDON } from './businesses.ts';

export const PAYOUT_DETAILS = { accountHolder: 'Saffron House Ltd', accountNumber: '31926819', bankCode: '601613' };

const NO_CERTIFICATE = { certifier: null, certificateNumber: null, certificateExpiresOn: null };

export const DECLARED_DECISION = { halalStatus: 'declared', ...NO_CERTIFICATE };

export const HALAL_CLAIM = {
  halalStatus: 'declared',
  isMuslimOwned: true,
  menuScope: 'whole',
  servesAlcohol: false,
  isHandSlaughtered: null,
  hasPrayerSpace: true,
  ...NO_CERTIFICATE,
};

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export async function createEvidence(user) {
  return (await uploadFile(user.client, new Blob(['%PDF-1.4\n%%EOF\n']), 'evidence')).path;
}

export async function createPhoto(user) {
  return (await uploadFile(user.client, new Blob([Buffer.from(ONE_PIXEL_PNG, 'base64')]), 'photo')).path;
}

/** Returns a valid request body with freshly uploaded evidence. `details` is merged into the default details. */
export async function buildApplicationBody(applicant, { details, ...fields } = {}) {
  return {
    claimedBusinessId: null,
    details: {
      name: 'Saffron House',
      category: 'restaurant',
      cuisines: ['persian'],
      address: '4 Sample Street, London E1',
      phone: '+44 20 7946 0001',
      website: null,
      hours: null,
      ...LONDON,
      ...HALAL_CLAIM,
      ...details,
    },
    ownershipEvidence: [await createEvidence(applicant)],
    halalEvidence: [],
    payoutDetails: PAYOUT_DETAILS,
    ...fields,
  };
}

export async function createApplication(applicant, fields) {
  return submitApplication(applicant.client, await buildApplicationBody(applicant, fields));
}

/** Applies and approves through the API, so the business has a payout account and a merchant code. */
export async function createApprovedOwner(server, fields) {
  const owner = await server.createMember();
  const admin = await server.createAdmin();
  const application = await createApplication(owner, fields);
  await approveApplication(admin.client, application.id, DECLARED_DECISION);
  return { owner, admin, application, businessId: application.businessId };
}
