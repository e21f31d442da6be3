import { SIGN_IN_CODE_LENGTH } from '@halal/contracts/auth';
import { toAsciiDigits } from '@halal/domain/digits';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '../../ui/text-field.tsx';
import { FONT_FAMILIES } from '../../ui/theme.ts';

interface CodeFieldProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Keeps only the digits of what is typed or pasted. */
export function CodeField({ value, error, onChange }: CodeFieldProps): ReactNode {
  return (
    <TextField
      label="Six-digit code"
      value={value}
      error={error}
      onChangeText={(text) => onChange(toAsciiDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
      inputMode="numeric"
      autoComplete="one-time-code"
      textContentType="oneTimeCode"
      autoFocus
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, letterSpacing: 10, textAlign: 'center' },
});
