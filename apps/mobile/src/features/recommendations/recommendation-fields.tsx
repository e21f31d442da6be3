import { MAX_RECOMMENDATION_NOTE_LENGTH } from '@halal/contracts/recommendations';
import type { HalalStatus } from '@halal/domain/halal-status';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ChoiceField } from '../../ui/choice-field.tsx';
import { RadioField, type RadioOption } from '../../ui/radio-field.tsx';
import { FormTextField } from '../../ui/text-field.tsx';
import { CATEGORY_CHOICES } from '../businesses/categories.ts';
import { PinField } from '../places/pin-field.tsx';
import { UploadField } from '../uploads/upload-field.tsx';
import type { Uploads } from '../uploads/use-uploads.ts';
import type { RecommendationFormControl } from './recommendation-form.ts';

const HALAL_CLAIM_OPTIONS: RadioOption<HalalStatus>[] = [
  { value: 'certified', icon: BadgeCheck, title: 'Halal certified', subtitle: "I've seen their certificate." },
  { value: 'declared', icon: Utensils, title: 'They say it is halal', subtitle: 'From a sign, the menu or the staff.' },
  { value: 'muslimOwned', icon: MoonStar, title: 'Muslim-owned', subtitle: 'No claim about food.' },
];

interface RecommendationFieldsProps {
  control: RecommendationFormControl;
  uploads: Uploads;
}

export function RecommendationFields({ control, uploads }: RecommendationFieldsProps): ReactNode {
  const category = useController({ control, name: 'category' });
  const halalClaim = useController({ control, name: 'halalClaim' });
  const position = useController({ control, name: 'position' });
  const address = useWatch({ control, name: 'address' });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Business name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ChoiceField
        label="Category"
        choices={CATEGORY_CHOICES}
        value={category.field.value}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
      />
      <RadioField
        label="Halal status"
        options={HALAL_CLAIM_OPTIONS}
        value={halalClaim.field.value}
        onChange={halalClaim.field.onChange}
        error={halalClaim.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        isOptional
        icon={MapPin}
        placeholder="Number, street and town"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <PinField
        address={address}
        category={category.field.value}
        value={position.field.value ?? null}
        onChange={position.field.onChange}
        error={position.fieldState.error?.message}
      />
      <UploadField label="Photo" isOptional hint="It may become the listing's cover." uploads={uploads} />
      <FormTextField
        control={control}
        name="note"
        label="Note for our team"
        isOptional
        multiline
        placeholder="Who certifies them? What is good there?"
        characterLimit={MAX_RECOMMENDATION_NOTE_LENGTH}
      />
    </>
  );
}
