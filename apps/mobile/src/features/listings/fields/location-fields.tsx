import type { Category } from '@halal/contracts/businesses';
import type { ListingLocation } from '@halal/contracts/listings';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { FormTextField } from '../../../ui/text-field.tsx';
import { PinField } from '../../places/pin-field.tsx';

export function LocationFields({ category }: { category?: Category }): ReactNode {
  const { control } = useFormContext<Partial<ListingLocation>>();
  const address = useWatch({ control, name: 'address' });
  const { field: latField, fieldState } = useController({ control, name: 'lat' });
  const { field: lngField } = useController({ control, name: 'lng' });
  const lat = latField.value;
  const lng = lngField.value;

  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label="Address"
        placeholder="Number, street and town"
        autoComplete="street-address"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <PinField
        address={address ?? ''}
        category={category}
        value={lat === undefined || lng === undefined ? null : { lat, lng }}
        error={fieldState.error && 'Tap the map where your entrance is.'}
        onChange={(position) => {
          latField.onChange(position.lat);
          lngField.onChange(position.lng);
        }}
      />
    </>
  );
}
