import type { Category } from '@halal/contracts/businesses';
import type { Identity } from '@halal/contracts/listings';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { ChoiceField } from '../../../ui/choice-field.tsx';
import { FormTextField } from '../../../ui/text-field.tsx';
import { CATEGORY_CHOICES } from '../../businesses/categories.ts';
import { CuisinesField } from './cuisines-field.tsx';

const FOOD_CATEGORIES: Category[] = ['restaurant', 'cafe', 'grocery'];

export function IdentityFields(): ReactNode {
  const { control, setValue } = useFormContext<Identity>();
  const { field, fieldState } = useController({ control, name: 'category' });

  function selectCategory(category: Category): void {
    if (!FOOD_CATEGORIES.includes(category)) setValue('cuisines', []);
    field.onChange(category);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Business name"
        hint="As it appears on your sign."
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="done"
      />
      <ChoiceField
        label="Category"
        choices={CATEGORY_CHOICES}
        value={field.value}
        error={fieldState.error?.message}
        onChange={selectCategory}
      />
      {FOOD_CATEGORIES.includes(field.value) && <CuisinesField />}
    </>
  );
}
