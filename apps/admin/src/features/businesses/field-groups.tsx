import type { BusinessBody } from '@halal/contracts/admin-businesses';
import type { HalalDecision } from '@halal/contracts/reviews';
import { SimpleGrid, Stack } from '@mantine/core';
import { useEffect, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { NumberField, SelectField, TagsField, TextField } from '../../ui/form/fields.tsx';
import { CATEGORY_STYLES, HALAL_STATUS_LABELS } from './labels.ts';

const CERTIFICATE_FIELD_NAMES = ['certifier', 'certificateNumber', 'certificateExpiresOn'] as const;

// Several forms have these fields under the same names, so each group takes its form from the context.

export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return <SimpleGrid cols={{ base: 1, xs: 2 }}>{children}</SimpleGrid>;
}

export function IdentityFields(): ReactNode {
  const { control } =
    useFormContext<Pick<BusinessBody, 'name' | 'category' | 'cuisines' | 'address' | 'lat' | 'lng'>>();
  return (
    <Stack>
      <TextField control={control} name="name" label="Name" />
      <FieldRow>
        <SelectField control={control} name="category" label="Category" options={CATEGORY_STYLES} />
        <TagsField control={control} name="cuisines" label="Cuisines" description="Press Enter after each one." />
      </FieldRow>
      <TextField control={control} name="address" label="Address" isOptional />
      <FieldRow>
        <NumberField control={control} name="lat" label="Latitude" />
        <NumberField control={control} name="lng" label="Longitude" />
      </FieldRow>
    </Stack>
  );
}

export function HalalStatusFields(): ReactNode {
  const { control, resetField } = useFormContext<HalalDecision>();
  const halalStatus = useWatch({ control, name: 'halalStatus' });
  // An invalid value in a hidden field would block the form without showing its error.
  useEffect(() => {
    if (halalStatus === 'certified') return;
    for (const name of CERTIFICATE_FIELD_NAMES) resetField(name);
  }, [halalStatus, resetField]);

  return (
    <Stack>
      <SelectField
        control={control}
        name="halalStatus"
        label="Halal status"
        options={HALAL_STATUS_LABELS}
        description={halalStatus === 'muslimOwned' ? 'Makes no claim about food.' : undefined}
      />
      {halalStatus === 'certified' && (
        <>
          <TextField control={control} name="certifier" label="Certifier" isOptional />
          <FieldRow>
            <TextField control={control} name="certificateNumber" label="Certificate number" isOptional />
            <TextField control={control} name="certificateExpiresOn" label="Valid until" type="date" isOptional />
          </FieldRow>
        </>
      )}
    </Stack>
  );
}
