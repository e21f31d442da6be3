import type { Contact } from '@halal/contracts/listings';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormTextField } from '../../../ui/text-field.tsx';
import { OptionalTextField } from './optional-text-field.tsx';

export function ContactFields(): ReactNode {
  const { control } = useFormContext<Contact>();
  return (
    <>
      <FormTextField
        control={control}
        name="phone"
        label="Phone number"
        hint="Customers see it on your listing."
        icon={Phone}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <OptionalTextField
        name="website"
        label="Website"
        placeholder="example.com"
        icon={Globe}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}
