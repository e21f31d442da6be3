import { approveApplication } from '@halal/contracts/admin-applications';
import { submitApplication } from '@halal/contracts/applications';
import { storeUpload } from '@halal/server/features/uploads/service';
import sharp from 'sharp';
import { LONDON } from './businesses.ts';

export const PAYOUT_DETAILS = { accountHolder: 'Saffron House Ltd', accountNumber: '31926819', bankCode: '601613' };

export const NO_CERTIFICATE = { certifier: null, certificateNumber: null, certificateExpiresOn: null };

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

export function createEvidence(server, user) {
  const content = Buffer.from('%PDF-1.4\n%%EOF\n');
  return storeUpload(server.context, { userId: user.id, purpose: 'evidence', content });
}

export async function createPhoto(server, user) {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  return storeUpload(server.context, { userId: user.id, purpose: 'photo', content: await image.jpeg().toBuffer() });
}

/** Returns a valid request body with freshly uploaded evidence. `details` is merged into the default details. */
export async function buildApplicationBody(server, applicant, { details, ...fields } = {}) {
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
    ownershipEvidence: [await createEvidence(server, applicant)],
    halalEvidence: [],
    payoutDetails: PAYOUT_DETAILS,
    ...fields,
  };
}

export async function createApplication(server, applicant, fields) {
  return submitApplication(applicant.client, await buildApplicationBody(server, applicant, fields));
}

/** Applies and approves through the API, so the business has a payout account and a merchant code. */
export async function createApprovedOwner(server, fields) {
  const owner = await server.createMember();
  const admin = await server.createAdmin();
  const application = await createApplication(server, owner, fields);
  await approveApplication(admin.client, application.id, DECLARED_DECISION);
  return { owner, admin, application, businessId: application.businessId };
}
