import path from 'node:path';
import { createImport } from '@halal/contracts/admin-imports';
import { requestSignInCode } from '@halal/contracts/auth';
import { submitListingChange } from '@halal/contracts/listings';
import {
  buildApplicationBody,
  createApplication,
  createEvidence,
  createPhoto,
  HALAL_CLAIM,
  PAYOUT_DETAILS,
} from '../factories/applications.ts';
import { createBusiness } from '../factories/businesses.ts';
import { createCuratedList, createTrendEvent } from '../factories/discover.ts';
import { createActiveCause, createMerchant } from '../factories/payments.ts';
import { createPayoutDue } from '../factories/payouts.ts';
import { recommendBusiness } from '../factories/recommendations.ts';
import { createOwnerWithResources } from '../route-resources.ts';

export const CSV_TEXT = 'name,lat,lng,halal\nCedar Cafe,51.6,-0.07,yes\n';

/** Creates a resource for every path parameter, in a state in which the routes with a body accept it. */
export async function createFixtures(server) {
  const { settlement } = await createPayoutDue(server);
  const { owner, ids } = await createOwnerWithResources(server);
  const admin = await server.createAdmin();
  const listedBusiness = await createBusiness(server, { name: 'Lemon Grill' });
  await createTrendEvent(server, listedBusiness);
  const photo = await createPhoto(owner);
  const evidence = await createEvidence(owner);
  const submitChange = async (body) =>
    (await submitListingChange(owner.client, ids.businesses, body)).changes.find(({ kind }) => kind === body.kind);
  await owner.client.send({ method: 'POST', path: '/feedback', body: { topic: 'idea', message: 'Add more lists.' } });
  const businessImport = await createImport(admin.client, new File([CSV_TEXT], 'listings.csv'), { category: 'cafe' });
  await server.runQueuedJobs();
  await requestSignInCode(server.guestClient, { email: owner.email });

  const ownerIds = {
    ...ids,
    causes: (await createActiveCause(server)).id,
    'curated-lists': (await createCuratedList(server, [listedBusiness])).id,
  };
  const adminIds = {
    ...ownerIds,
    applications: (await createApplication(await server.createMember())).id,
    businessId: listedBusiness.id,
    deals: ids.dealId,
    feedback: (await server.database('feedback').first()).id,
    imports: businessImport.id,
    'listing-changes': (await submitChange({ kind: 'halal', values: HALAL_CLAIM, evidence: [evidence] })).id,
    recommendations: (await recommendBusiness(owner)).id,
    settlements: settlement.id,
    transactions: ids.transactionId,
  };
  return {
    owner,
    admin,
    ownerIds,
    adminIds,
    photo,
    photoName: path.basename(photo),
    adminPhoto: await createPhoto(admin),
    evidence,
    signInCode: server.getSignInCode(owner.email),
    otherMerchantCode: (await createMerchant(server)).code,
    payoutChangeId: (await submitChange({ kind: 'payout', values: PAYOUT_DETAILS })).id,
    applicationBody: await buildApplicationBody(owner),
    charge: await server.context.paymentProvider.getChargeStatus(ids.transactionId),
  };
}
