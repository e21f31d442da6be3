import { Checkbox, NativeSelect, TagsInput, Textarea, TextInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { findOptionValue, toSelectData, type Options } from '../options.ts';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  description?: string;
}

const INPUT_ORDER: ('label' | 'input' | 'description' | 'error')[] = ['label', 'input', 'error', 'description'];

interface TextFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  type?: 'text' | 'email' | 'tel' | 'url' | 'date' | 'multiline';
  inputMode?: 'decimal' | 'numeric';
  autoComplete?: string;
  placeholder?: string;
  /** Takes the focus when its dialog opens. */
  hasInitialFocus?: boolean;
  /** An empty optional field has the value null. */
  isOptional?: boolean;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  type = 'text',
  hasInitialFocus,
  isOptional,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const sharedProps = {
    autoComplete: 'off',
    ...inputProps,
    ...field,
    value: field.value ?? '',
    error: fieldState.error?.message,
    inputWrapperOrder: INPUT_ORDER,
    'data-autofocus': hasInitialFocus,
    onChange: ({ target }: { target: { value: string } }) =>
      field.onChange(isOptional && target.value === '' ? null : target.value),
  };
  return type === 'multiline' ? (
    <Textarea rows={5} resize="vertical" {...sharedProps} />
  ) : (
    <TextInput type={type} {...sharedProps} />
  );
}

/** The value is NaN while the text is not a number, which the form's schema then rejects. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  // Kept apart from the value, because "-0.0" on the way to "-0.07" does not survive a conversion to a number.
  const [text, setText] = useState(String(field.value ?? ''));
  return (
    <TextInput
      autoComplete="off"
      {...inputProps}
      {...field}
      value={text}
      onChange={({ target }) => {
        setText(target.value);
        field.onChange(target.value.trim() === '' ? Number.NaN : Number(target.value.replace(',', '.')));
      }}
      error={fieldState.error?.message}
    />
  );
}

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: Options<string>;
  /** Adds a first option whose value is null. */
  nullLabel?: string;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  nullLabel,
  ...inputProps
}: SelectFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <NativeSelect
      {...inputProps}
      {...field}
      inputWrapperOrder={INPUT_ORDER}
      data={toSelectData(options, nullLabel)}
      value={field.value ?? ''}
      onChange={(event) => field.onChange(findOptionValue(options, event.currentTarget.value) ?? null)}
      error={fieldState.error?.message}
    />
  );
}

/** For a `boolean | null` value, where null means unknown. */
export function YesNoField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <NativeSelect
      label={label}
      {...field}
      data={toSelectData({ true: 'Yes', false: 'No' }, 'Unknown')}
      value={String(field.value ?? '')}
      onChange={({ target }) => field.onChange(target.value === '' ? null : target.value === 'true')}
    />
  );
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return <Checkbox {...inputProps} ref={field.ref} checked={field.value} onChange={field.onChange} />;
}

export function TagsField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  // The error of one tag is stored at its index.
  const error = [fieldState.error].flat().find(Boolean);
  return (
    <TagsInput
      {...inputProps}
      {...field}
      styles={{ pill: { textTransform: 'capitalize' }, inputField: { minWidth: 24 } }}
      inputWrapperOrder={INPUT_ORDER}
      error={error?.message}
    />
  );
}
