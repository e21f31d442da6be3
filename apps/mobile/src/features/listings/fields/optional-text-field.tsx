import type { ComponentProps, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../../../ui/text-field.tsx';

interface OptionalTextFieldProps extends ComponentProps<typeof TextField> {
  name: string;
}

/** A text field of the surrounding `FormProvider` whose value is null while it is blank. */
export function OptionalTextField({ name, ...props }: OptionalTextFieldProps): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <TextField
      ref={field.ref}
      isOptional
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChangeText={(text) => field.onChange(text.trim() === '' ? null : text)}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
