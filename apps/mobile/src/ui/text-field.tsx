import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './field.tsx';
import { formatCount } from './format.ts';
import { Icon, type IconSource } from './icon.tsx';
import { Row } from './layout.tsx';
import { FONT_FAMILIES, RADIUS, useColors } from './theme.ts';
import { useIsLargeText } from './use-is-large-text.ts';

interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  icon?: IconSource;
  /** Shows a counter. Unlike `maxLength`, it does not cut pasted text short. */
  characterLimit?: number;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  icon,
  characterLimit,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.brand : colors.border;
  const counter = characterLimit
    ? `${formatCount(inputProps.value?.length ?? 0)} / ${formatCount(characterLimit)}`
    : undefined;

  return (
    <Field label={label} hint={hint} error={error} isOptional={isOptional} counter={counter}>
      <Row
        gap={10}
        style={[styles.box, { backgroundColor: colors.surface, borderColor: error ? colors.danger : validBorderColor }]}
      >
        {icon && !isLargeText && <Icon source={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }, style]}
          {...inputProps}
        />
      </Row>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...props}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS.input, borderWidth: 1.5, paddingHorizontal: 14 },
  input: { flex: 1, minWidth: 0, minHeight: 51, paddingVertical: 12, fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
