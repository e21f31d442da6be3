import { MAX_BUSINESS_PHOTO_COUNT } from '@halal/contracts/businesses';
import {
  contactSchema,
  editListing,
  halalChangeSchema,
  hoursSchema,
  identitySchema,
  locationSchema,
  photosSchema,
  submitListingChange,
  type Listing,
  type ListingChangeBody,
  type ListingEditBody,
} from '@halal/contracts/listings';
import { payoutDetailsSchema } from '@halal/contracts/payout-details';
import { MAX_EVIDENCE_COUNT } from '@halal/contracts/reviews';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentType, ReactNode } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useUserScope } from '../../data/scope.ts';
import { Banner } from '../../ui/banner.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { goBack } from '../../ui/screen.tsx';
import { showToast } from '../../ui/toast.tsx';
import { ContactFields } from './fields/contact-fields.tsx';
import { FormUploadField } from './fields/form-upload-field.tsx';
import { HalalFields } from './fields/halal-fields.tsx';
import { HoursFields } from './fields/hours-fields.tsx';
import { IdentityFields } from './fields/identity-fields.tsx';
import { LocationFields } from './fields/location-fields.tsx';
import { EMPTY_PAYOUT_DETAILS, PayoutFields } from './fields/payout-fields.tsx';
import { FormBody } from './form-body.tsx';
import { invalidateListing } from './queries.ts';
import { findChange, SECTION_HEADINGS, type SectionName } from './sections.ts';
import { toHalalClaim } from './summaries.ts';

interface SectionProps {
  listing: Listing;
}

interface SectionFormProps<Values extends FieldValues> extends SectionProps {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  children: ReactNode;
}

/** Edits fields that change at once. */
function EditForm<Values extends ListingEditBody>({
  listing,
  schema,
  defaultValues,
  children,
}: SectionFormProps<Values>): ReactNode {
  const scope = useUserScope();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  async function saveEdit(values: Values): Promise<void> {
    await editListing(scope.client, listing.business.id, values);
    invalidateListing(scope);
    showToast(scope.services, 'Your listing is updated.');
  }

  return (
    <FormBody form={form} submitLabel="Save" onSubmit={saveEdit} onDone={goBack}>
      {children}
    </FormBody>
  );
}

interface ChangeFormProps<Values extends FieldValues> extends SectionFormProps<Values> {
  toChange: (values: Values) => ListingChangeBody;
}

/** Proposes a change that waits for review. */
function ChangeForm<Values extends FieldValues>({
  listing,
  schema,
  defaultValues,
  toChange,
  children,
}: ChangeFormProps<Values>): ReactNode {
  const scope = useUserScope();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { isDirty } = form.formState;

  async function submitChange(values: Values): Promise<void> {
    const body = toChange(values);
    // A rejected change may be sent again as it is.
    if (!isDirty && findChange(listing, body.kind)?.status !== 'rejected') {
      showToast(scope.services, 'Nothing changed, so there is nothing to review.');
      return;
    }
    await submitListingChange(scope.client, listing.business.id, body);
    invalidateListing(scope);
    showToast(scope.services, "Sent. We'll tell you when it's been reviewed.");
  }

  return (
    <FormBody form={form} submitLabel="Send for review" onSubmit={submitChange} onDone={goBack}>
      <Banner message="Our team checks this change first. Until then, everything stays as it is." />
      {children}
    </FormBody>
  );
}

function PhotosForm({ listing }: SectionProps): ReactNode {
  return (
    <EditForm listing={listing} schema={photosSchema} defaultValues={{ photos: listing.business.photos }}>
      <FormUploadField
        name="photos"
        purpose="photo"
        maxCount={MAX_BUSINESS_PHOTO_COUNT}
        label="Your photos"
        hint={`Up to ${MAX_BUSINESS_PHOTO_COUNT}. Tap the star to make a photo your cover.`}
      />
    </EditForm>
  );
}

function HoursForm({ listing }: SectionProps): ReactNode {
  const { hours, timeZone } = listing.business;
  return (
    <EditForm listing={listing} schema={hoursSchema} defaultValues={{ hours }}>
      <HoursFields timeZone={timeZone} />
    </EditForm>
  );
}

function ContactForm({ listing }: SectionProps): ReactNode {
  const { phone, website } = listing.business;
  return (
    <EditForm listing={listing} schema={contactSchema} defaultValues={{ phone: phone ?? '', website }}>
      <ContactFields />
    </EditForm>
  );
}

function NameForm({ listing }: SectionProps): ReactNode {
  const { name, category, cuisines } = { ...listing.business, ...findChange(listing, 'name')?.newValues };
  return (
    <ChangeForm
      listing={listing}
      schema={identitySchema}
      defaultValues={{ name, category, cuisines }}
      toChange={(values) => ({ kind: 'name', values })}
    >
      <IdentityFields />
    </ChangeForm>
  );
}

function LocationForm({ listing }: SectionProps): ReactNode {
  const { address, lat, lng, category } = { ...listing.business, ...findChange(listing, 'location')?.newValues };
  return (
    <ChangeForm
      listing={listing}
      schema={locationSchema}
      defaultValues={{ address: address ?? '', lat, lng }}
      toChange={(values) => ({ kind: 'location', values })}
    >
      <LocationFields category={category} />
    </ChangeForm>
  );
}

function HalalForm({ listing }: SectionProps): ReactNode {
  const change = findChange(listing, 'halal');
  const claim = toHalalClaim({ ...listing.business, ...change?.newValues });
  return (
    <ChangeForm
      listing={listing}
      schema={halalChangeSchema}
      defaultValues={{ ...claim, evidence: change?.evidence ?? [] }}
      toChange={({ evidence, ...values }) => ({ kind: 'halal', values, evidence })}
    >
      <HalalFields />
      <FormUploadField
        name="evidence"
        purpose="evidence"
        maxCount={MAX_EVIDENCE_COUNT}
        label="Evidence"
        hint="A certificate or a supplier's letter. It stays private."
        isOptional
      />
    </ChangeForm>
  );
}

function PayoutForm({ listing }: SectionProps): ReactNode {
  return (
    <ChangeForm
      listing={listing}
      schema={payoutDetailsSchema}
      defaultValues={EMPTY_PAYOUT_DETAILS}
      toChange={(values) => ({ kind: 'payout', values })}
    >
      {listing.maskedPayoutAccount !== null && (
        <RowGroup>
          <ListRow
            icon={SECTION_HEADINGS.payout.icon}
            title="Payouts now go to"
            subtitle={listing.maskedPayoutAccount}
          />
        </RowGroup>
      )}
      <PayoutFields />
    </ChangeForm>
  );
}

export const SECTION_FORMS: Record<SectionName, ComponentType<SectionProps>> = {
  photos: PhotosForm,
  hours: HoursForm,
  contact: ContactForm,
  name: NameForm,
  location: LocationForm,
  halal: HalalForm,
  payout: PayoutForm,
};
