import { createImport, importOptionsSchema, MAX_IMPORT_BYTES } from '@halal/contracts/admin-imports';
import { zodResolver } from '@hookform/resolvers/zod';
import { FileInput, Text } from '@mantine/core';
import { FileUp } from 'lucide-react';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { DialogForm, openFormDialog } from '../../ui/dialogs.tsx';
import { SelectField, TextField } from '../../ui/form/fields.tsx';
import { FieldRow } from '../businesses/field-groups.tsx';
import { CATEGORY_STYLES, HALAL_STATUS_LABELS } from '../businesses/labels.ts';

/** An empty field is null in the form, and omitted from the request. */
function acceptNull<Value>(
  schema: z.ZodType<Value | undefined, Value | undefined>,
): z.ZodType<Value | undefined, Value | null | undefined> {
  return schema.nullable().transform((value) => value ?? undefined);
}

const { source, category, halalStatus, certifier } = importOptionsSchema.shape;
const uploadFormSchema = z.object({
  file: z
    .instanceof(File, { error: 'Choose a file.' })
    .refine(({ size }) => size <= MAX_IMPORT_BYTES, 'Choose a file of at most 100 MB.'),
  source: acceptNull(source),
  category: acceptNull(category),
  halalStatus: acceptNull(halalStatus),
  certifier: acceptNull(certifier),
});

function UploadForm(): ReactNode {
  const navigate = useNavigate();
  const form = useForm({
    resolver: zodResolver(uploadFormSchema),
    defaultValues: { source: null, category: null, halalStatus: null, certifier: null },
  });
  const { control } = form;

  return (
    <DialogForm
      form={form}
      description="Nothing changes yet. You see what the import would do, and then confirm it."
      confirmLabel="Check file"
      successMessage="File uploaded."
      action={async (client, { file, ...options }) =>
        navigate(`/imports/${(await createImport(client, file, options)).id}`)
      }
    >
      <Controller
        control={control}
        name="file"
        render={({ field, fieldState }) => (
          <FileInput
            {...field}
            value={field.value ?? null}
            label="File"
            placeholder="CSV or GeoJSON, up to 100 MB"
            leftSection={<FileUp size={16} />}
            leftSectionPointerEvents="none"
            error={fieldState.error?.message}
            data-autofocus
          />
        )}
      />
      <TextField
        control={control}
        name="source"
        label="Source"
        placeholder="The file's name"
        description="Shown on the listings. Use the same source each time, so that rows update their listings."
        isOptional
      />
      <Text fw={700} mb={-8}>
        For new listings whose row leaves it blank
      </Text>
      <FieldRow>
        <SelectField
          control={control}
          name="category"
          label="Category"
          nullLabel="No default"
          options={CATEGORY_STYLES}
        />
        <SelectField
          control={control}
          name="halalStatus"
          label="Halal status"
          nullLabel="No default"
          options={HALAL_STATUS_LABELS}
        />
      </FieldRow>
      <TextField
        control={control}
        name="certifier"
        label="Certifier"
        description="Used only for certified listings."
        isOptional
      />
    </DialogForm>
  );
}

export function openUploadDialog(): void {
  openFormDialog('Import businesses', <UploadForm />, 'lg');
}
