import { merchantCodeTextSchema } from '@halal/contracts/merchant-codes';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '../../../ui/button.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { FormTextField } from '../../../ui/text-field.tsx';
import { FONT_FAMILIES } from '../../../ui/theme.ts';

const formSchema = z.object({ code: merchantCodeTextSchema });

interface TypedCodeFormProps {
  onCode: (code: string) => void;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

export function TypedCodeForm({ onCode, onBack, children }: TypedCodeFormProps): ReactNode {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '' } });
  const submitCode = form.handleSubmit(({ code }) => onCode(code));
  return (
    <Screen title="Type the code" onBack={onBack} footer={<Button label="Continue" onPress={submitCode} />}>
      {children}
      <FormTextField
        control={form.control}
        name="code"
        label="Merchant code"
        hint="The 8 letters and digits under the QR code on the counter."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={onBack !== undefined}
        enterKeyHint="go"
        onSubmitEditing={() => submitCode()}
        style={styles.input}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, letterSpacing: 3, textAlign: 'center' },
});
