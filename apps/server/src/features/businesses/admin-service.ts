import type { BusinessBody, BusinessEditBody } from '@halal/contracts/admin-businesses';
import type { BusinessStatus } from '@halal/contracts/businesses';
import type { HalalStatus } from '@halal/domain/halal-status';
import type { Context } from '../../infrastructure/context.ts';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import { BadRequestError, ConflictError } from '../../infrastructure/http-errors.ts';
import { enqueueUserMail } from '../../infrastructure/mailer.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { attachUploads, replaceUploads } from '../uploads/service.ts';
import { getBusiness, lockBusiness } from './access.ts';
import { hasBeenListed, type BusinessRow } from './rows.ts';
import { editBusiness, insertBusiness, type BusinessChanges } from './writes.ts';

function toBusinessChanges(body: BusinessEditBody): BusinessChanges {
  return {
    name: body.name,
    category: body.category,
    cuisines: body.cuisines,
    address: body.address,
    lat: body.lat,
    lng: body.lng,
    phone: body.phone,
    website: body.website,
    halal_status: body.halalStatus,
    is_muslim_owned: body.isMuslimOwned,
    certifier: body.certifier,
    certificate_number: body.certificateNumber,
    certificate_expires_on: body.certificateExpiresOn,
    menu_scope: body.menuScope,
    serves_alcohol: body.servesAlcohol,
    is_hand_slaughtered: body.isHandSlaughtered,
    has_prayer_space: body.hasPrayerSpace,
    checked_on: body.checkedOn,
    hours: body.hours,
    photos: body.photos,
  };
}

/** Only a certified listing keeps certificate details. `current` supplies the fields that `body` omits. */
function resolveChanges(body: BusinessEditBody, current?: BusinessRow): BusinessChanges {
  const changes = toBusinessChanges(body);
  if ((body.halalStatus ?? current?.halal_status) !== 'certified') {
    return { ...changes, certifier: null, certificate_number: null, certificate_expires_on: null };
  }
  if (!(body.certifier === undefined ? current?.certifier : body.certifier)) {
    throw new BadRequestError('certifier_required', 'halalStatus="certified" requires certifier');
  }
  return changes;
}

/** For the audit log, which shows who certified a listing. */
function describeHalalStatus(business: BusinessRow): { halalStatus: HalalStatus; certifier?: string } {
  return { halalStatus: business.halal_status, certifier: business.certifier ?? undefined };
}

/** Returns the id of the new listing. */
export function createListing(context: Context, adminId: string, body: BusinessBody): Promise<string> {
  const changes = resolveChanges(body);
  const enteredColumns = Object.entries(changes)
    .filter(([, value]) => (Array.isArray(value) ? value.length > 0 : value !== null))
    .map(([column]) => column);

  return context.database.transaction(async (transaction) => {
    const { name, category, halalStatus, lat, lng } = body;
    const requiredColumns = { name, category, halal_status: halalStatus, lat, lng, created_at: context.clock.now() };
    const business = await insertBusiness(transaction, { ...changes, ...requiredColumns, status: 'approved' });
    const { id } = business;
    // A later import may fill in what is unknown, but must not overwrite what the administrator entered.
    await transaction('businesses').where({ id }).update({ edited_columns: enteredColumns });
    await attachUploads(transaction, adminId, body.photos);
    const details = describeHalalStatus(business);
    await recordAuditEntry(context, transaction, { adminId, action: 'business.create', subjectId: id, details });
    return id;
  });
}

export function updateListing(context: Context, adminId: string, id: string, body: BusinessEditBody): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const current = await lockBusiness(transaction, id);
    // Any other row belongs to an application, whose approval would overwrite the edit.
    if (!hasBeenListed(current)) {
      throw new ConflictError('business_not_listed', `Business ${id} has status="${current.status}"`);
    }
    if (body.photos) await replaceUploads(transaction, adminId, current.photos, body.photos);
    const business = await editBusiness(transaction, current, resolveChanges(body, current));
    const isHalalStatusChanged =
      business.halal_status !== current.halal_status || business.certifier !== current.certifier;
    const details = { fields: Object.keys(body), ...(isHalalStatusChanged && describeHalalStatus(business)) };
    await recordAuditEntry(context, transaction, { adminId, action: 'business.edit', subjectId: id, details });
  });
}

async function changeStatus(
  transaction: DatabaseTransaction,
  id: string,
  from: BusinessStatus,
  to: BusinessStatus,
): Promise<BusinessRow> {
  const current = await lockBusiness(transaction, id);
  if (current.status !== from) {
    throw new ConflictError('already_decided', `Business ${id} has status="${current.status}", expected "${from}"`);
  }
  // Either decision answers the question that an import's flag asks.
  await transaction('businesses').where({ id }).update({ review_reason: null });
  return editBusiness(transaction, current, { status: to });
}

export function suspendListing(context: Context, adminId: string, id: string, reason: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const { name, owner_id: ownerId } = await changeStatus(transaction, id, 'approved', 'suspended');
    await recordAuditEntry(context, transaction, {
      adminId,
      action: 'business.suspend',
      subjectId: id,
      details: { reason },
    });
    if (!ownerId) return;
    await enqueueUserMail(context, transaction, {
      userId: ownerId,
      subject: 'Your listing has been suspended',
      text: `${name} is hidden from the directory and can't take payments in the app for now.\n\nWhy: ${reason}\n\nYou'll still be paid everything you are owed.`,
    });
  });
}

export function restoreListing(context: Context, adminId: string, id: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const { name, owner_id: ownerId } = await changeStatus(transaction, id, 'suspended', 'approved');
    await recordAuditEntry(context, transaction, { adminId, action: 'business.restore', subjectId: id });
    if (!ownerId) return;
    await enqueueUserMail(context, transaction, {
      userId: ownerId,
      subject: 'Your listing is back',
      text: `${name} is in the directory again.`,
    });
  });
}

export function clearReviewFlag(context: Context, adminId: string, id: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    await getBusiness(transaction, id);
    const clearedCount = await transaction('businesses')
      .where({ id })
      .whereNotNull('review_reason')
      .update({ review_reason: null });
    if (clearedCount === 0) throw new ConflictError('already_decided', `Business ${id} has no reviewReason`);
    await recordAuditEntry(context, transaction, { adminId, action: 'business.clearFlag', subjectId: id });
  });
}
