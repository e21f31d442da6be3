import type { Identity } from '@halal/contracts/listings';
import { formatCuisine, normalizeCuisines } from '@halal/domain/cuisines';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chip } from '../../../ui/chip.tsx';
import { Field } from '../../../ui/field.tsx';
import { Row } from '../../../ui/layout.tsx';
import { TextField } from '../../../ui/text-field.tsx';

/** The limit of `cuisinesSchema`, whose error for a single item has no field to show at. */
const MAX_CUISINE_LENGTH = 40;

const SUGGESTED_CUISINES = [
  'turkish',
  'lebanese',
  'pakistani',
  'indian',
  'bangladeshi',
  'malay',
  'persian',
  'somali',
  'moroccan',
  'burger',
  'chicken',
  'dessert',
];

export function CuisinesField(): ReactNode {
  const { field, fieldState } = useController<Identity, 'cuisines'>({ name: 'cuisines' });
  const [typedText, setTypedText] = useState('');
  // A typed cuisine is in the form's value at once, so that submitting with the keyboard open does not drop it.
  const [chosenCuisines, setChosenCuisines] = useState(field.value);

  function updateCuisines(cuisines: string[], text: string): void {
    setChosenCuisines(cuisines);
    setTypedText(text);
    field.onChange(normalizeCuisines([...cuisines, text]));
  }

  function toggleCuisine(cuisine: string): void {
    const otherCuisines = chosenCuisines.filter((chosenCuisine) => chosenCuisine !== cuisine);
    updateCuisines(chosenCuisines.includes(cuisine) ? otherCuisines : [...otherCuisines, cuisine], typedText);
  }

  return (
    <>
      <Field label="Cuisine" isOptional error={fieldState.error?.message}>
        <Row isWrapping>
          {[...new Set([...SUGGESTED_CUISINES, ...chosenCuisines])].map((cuisine) => (
            <Chip
              key={cuisine}
              label={formatCuisine(cuisine)}
              isSelected={chosenCuisines.includes(cuisine)}
              onPress={() => toggleCuisine(cuisine)}
            />
          ))}
        </Row>
      </Field>
      <TextField
        label="Another cuisine"
        isOptional
        value={typedText}
        maxLength={MAX_CUISINE_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={(text) => updateCuisines(chosenCuisines, text)}
        onSubmitEditing={() => updateCuisines(field.value, '')}
      />
    </>
  );
}
