import { MAX_DEAL_DESCRIPTION_LENGTH, type DealBody } from '@halal/contracts/deals';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { RowGroup } from '../../ui/card.tsx';
import { Field } from '../../ui/field.tsx';
import { SwitchRow } from '../../ui/rows.tsx';
import { FormTextField } from '../../ui/text-field.tsx';
import { DateRangeRows } from '../listings/date-range-rows.tsx';
import { PathsField } from '../listings/fields/form-upload-field.tsx';
import { OptionalTextField } from '../listings/fields/optional-text-field.tsx';

export function DealFields(): ReactNode {
  const { control, setFocus, setValues } = useFormContext<DealBody>();
  const [startsOn, endsOn, photo, isPublished] = useWatch({
    control,
    name: ['startsOn', 'endsOn', 'photo', 'isPublished'],
  });
  const changeValues = (values: Partial<DealBody>): void => setValues(values, { shouldDirty: true });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Free tea with any grill"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('description')}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What customers get, and any conditions"
        multiline
        characterLimit={MAX_DEAL_DESCRIPTION_LENGTH}
      />
      <Field label="Dates" hint="The deal runs until midnight on its last day.">
        <RowGroup>
          <DateRangeRows name="Deal" range={{ startsOn, endsOn }} onChange={changeValues} />
        </RowGroup>
      </Field>
      <OptionalTextField
        name="code"
        label="Code"
        hint="Customers show it or say it at the counter."
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <PathsField
        label="Photo"
        isOptional
        purpose="photo"
        maxCount={1}
        paths={photo ? [photo] : []}
        onChange={(paths) => changeValues({ photo: paths[0] ?? null })}
      />
      <RowGroup>
        <SwitchRow
          title="Published"
          subtitle={isPublished ? 'Customers see it from its first day.' : 'It stays a draft that only you see.'}
          value={isPublished}
          onChange={(value) => changeValues({ isPublished: value })}
        />
      </RowGroup>
    </>
  );
}
