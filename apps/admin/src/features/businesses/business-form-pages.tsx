import {
  businessBodySchema,
  createAdminBusiness,
  editAdminBusiness,
  getAdminBusiness,
  type AdminBusiness,
  type BusinessBody,
  type BusinessEditBody,
} from '@halal/contracts/admin-businesses';
import { MAX_BUSINESS_PHOTO_COUNT } from '@halal/contracts/businesses';
import { zodResolver } from '@hookform/resolvers/zod';
import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { Controller, useForm, useFormContext, type DefaultValues } from 'react-hook-form';
import { useRouteRecord } from '../../api/use-query.ts';
import { CheckboxField, SelectField, TextField, YesNoField } from '../../ui/form/fields.tsx';
import { PageForm } from '../../ui/form/page-form.tsx';
import { PhotosField } from '../../ui/form/photos-field.tsx';
import { Card, Columns, Page } from '../../ui/page.tsx';
import { RecordView } from '../../ui/states.tsx';
import { FieldRow, HalalStatusFields, IdentityFields } from './field-groups.tsx';
import { HoursFields } from './hours-fields.tsx';
import { MENU_SCOPE_LABELS } from './labels.ts';

const PARENT_PAGE = { label: 'Businesses', to: '/businesses' };

const BLANK_VALUES: DefaultValues<BusinessBody> = {
  name: '',
  category: 'restaurant',
  cuisines: [],
  address: null,
  phone: null,
  website: null,
  halalStatus: 'declared',
  isMuslimOwned: false,
  certifier: null,
  certificateNumber: null,
  certificateExpiresOn: null,
  menuScope: null,
  servesAlcohol: null,
  isHandSlaughtered: null,
  hasPrayerSpace: null,
  checkedOn: null,
  hours: null,
  photos: [],
};

function BusinessFields({ isCertificateExpired }: { isCertificateExpired?: boolean }): ReactNode {
  const { control } = useFormContext<BusinessBody>();
  return (
    <Columns
      isEven
      main={
        <>
          <Card title="Listing">
            <Stack>
              <IdentityFields />
              <FieldRow>
                <TextField control={control} name="phone" label="Phone" type="tel" isOptional />
                <TextField control={control} name="website" label="Website" type="url" isOptional />
              </FieldRow>
            </Stack>
          </Card>
          <Card
            title="Halal"
            description={
              isCertificateExpired
                ? 'The certificate has expired. Moving or removing its date shows the listing as certified again.'
                : undefined
            }
          >
            <Stack>
              <HalalStatusFields />
              <FieldRow>
                <SelectField
                  control={control}
                  name="menuScope"
                  label="Halal menu"
                  nullLabel="Unknown"
                  options={MENU_SCOPE_LABELS}
                />
                <YesNoField control={control} name="servesAlcohol" label="Serves alcohol" />
                <YesNoField control={control} name="isHandSlaughtered" label="Hand-slaughtered" />
                <YesNoField control={control} name="hasPrayerSpace" label="Prayer space" />
                <TextField control={control} name="checkedOn" label="Last checked" type="date" isOptional />
              </FieldRow>
              <CheckboxField control={control} name="isMuslimOwned" label="The business is Muslim-owned" />
            </Stack>
          </Card>
        </>
      }
      side={
        <>
          <Card title="Photos">
            <Controller
              control={control}
              name="photos"
              render={({ field }) => (
                <PhotosField paths={field.value} maxCount={MAX_BUSINESS_PHOTO_COUNT} onChange={field.onChange} />
              )}
            />
          </Card>
          <Card title="Opening hours">
            <HoursFields />
          </Card>
        </>
      }
    />
  );
}

export function NewBusinessPage(): ReactNode {
  const form = useForm<BusinessBody>({ resolver: zodResolver(businessBodySchema), defaultValues: BLANK_VALUES });
  return (
    <Page
      title="Add a business"
      description="It is listed at once. Its owner can claim it from the app."
      parent={PARENT_PAGE}
    >
      <PageForm
        form={form}
        submitLabel="Add business"
        successMessage="Business added."
        cancelPath="/businesses"
        action={async (client, body) => `/businesses/${(await createAdminBusiness(client, body)).id}`}
      >
        <BusinessFields />
      </PageForm>
    </Page>
  );
}

/** Only these are sent, so that saving does not undo what the owner has changed since the form opened. */
function pickChangedFields(body: BusinessBody, initialValues: object = {}): BusinessEditBody {
  const initialByName = new Map(Object.entries(initialValues));
  return Object.fromEntries(
    Object.entries(body).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(initialByName.get(name))),
  );
}

function EditBusinessForm({ business }: { business: AdminBusiness }): ReactNode {
  const businessPath = `/businesses/${business.id}`;
  const form = useForm({
    resolver: zodResolver(businessBodySchema),
    // The profile reports an expired certificate as `declared`, but the stored status is what is edited.
    defaultValues: { ...business, halalStatus: business.isCertificateExpired ? 'certified' : business.halalStatus },
  });
  return (
    <Page
      title="Edit business"
      description="Later imports leave what you change here alone."
      parent={{ label: business.name, to: businessPath }}
    >
      <PageForm
        form={form}
        submitLabel="Save changes"
        successMessage="Changes saved."
        cancelPath={businessPath}
        action={async (client, body) => {
          const changes = pickChangedFields(body, form.formState.defaultValues);
          if (Object.keys(changes).length > 0) await editAdminBusiness(client, business.id, changes);
          return businessPath;
        }}
      >
        <BusinessFields isCertificateExpired={business.isCertificateExpired} />
      </PageForm>
    </Page>
  );
}

export function EditBusinessPage(): ReactNode {
  return (
    <RecordView query={useRouteRecord('business', getAdminBusiness)} title="Edit business" parent={PARENT_PAGE}>
      {(business) => <EditBusinessForm business={business} />}
    </RecordView>
  );
}
