import { createAmountLimitSchema, createAmountTextSchema, type PaymentSettings } from '@halal/contracts/amounts';
import { createFixedCode, MAX_FIXED_CODE_COUNT, merchantCodeLabelSchema } from '@halal/contracts/merchant-codes';
import { formatDecimalAmount, formatMoney } from '@halal/domain/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useApiClient } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { QueryPlaceholder } from '../../ui/query-view.tsx';
import { ScreenBody, ScreenFrame } from '../../ui/screen.tsx';
import { SubmitFooter } from '../../ui/submit-footer.tsx';
import { FormTextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { FONT_FAMILIES } from '../../ui/theme.ts';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { usePaymentSettings } from '../transactions/payment-settings.ts';
import { useBusinessCodes } from './queries.ts';

const ERROR_TEXTS = {
  too_many_codes: `You can have ${MAX_FIXED_CODE_COUNT} fixed-amount codes. Revoke one that you no longer use.`,
};

function NewCodeForm({ businessId, settings }: { businessId: string; settings: PaymentSettings }): ReactNode {
  const client = useApiClient();
  const codesQuery = useBusinessCodes(businessId);
  const { currency, minAmountMinor, maxAmountMinor } = settings;
  const formSchema = z.object({
    fixedAmountMinor: createAmountTextSchema(currency).pipe(createAmountLimitSchema(settings)),
    label: merchantCodeLabelSchema,
  });
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { fixedAmountMinor: '', label: '' } });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  const submit = useAction(
    () =>
      form.handleSubmit(async (body) => {
        const { code } = await createFixedCode(client, businessId, body);
        // The next screen finds the code in this list.
        await codesQuery.refresh();
        leaveScreen(() => router.replace(`/owner/${businessId}/qr/${code}`));
      })(),
    ERROR_TEXTS,
  );

  return (
    <ScreenBody footer={<SubmitFooter label="Create code" action={submit} offlinePurpose="create a code" />}>
      <Text color="textMuted">Customers who scan this code pay exactly this amount, with nothing to type.</Text>
      <FormTextField
        control={form.control}
        name="fixedAmountMinor"
        label={`Amount (${currency})`}
        hint={`From ${formatMoney(minAmountMinor, currency)} to ${formatMoney(maxAmountMinor, currency)}`}
        placeholder={formatDecimalAmount(0, currency)}
        inputMode="decimal"
        maxFontSizeMultiplier={1.2}
        autoFocus
        style={styles.amount}
      />
      <FormTextField
        control={form.control}
        name="label"
        label="What it's for"
        hint="Customers see this when they pay."
        placeholder="Lunch set"
        isOptional
        enterKeyHint="done"
        onSubmitEditing={() => submit.run()}
      />
    </ScreenBody>
  );
}

export function NewCodeScreen(): ReactNode {
  const { businessId } = useLocalSearchParams<{ businessId: string }>();
  const settingsQuery = usePaymentSettings();
  return (
    <ScreenFrame title="New fixed-amount code">
      {settingsQuery.data ? (
        <NewCodeForm businessId={businessId} settings={settingsQuery.data} />
      ) : (
        <ScreenBody>
          <QueryPlaceholder query={settingsQuery} />
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  amount: { minHeight: 84, fontFamily: FONT_FAMILIES.extraBold, fontSize: 40, textAlign: 'center' },
});
