import type { PayoutDetails } from '@halal/contracts/payout-details';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Banner } from '../../../ui/banner.tsx';
import { FormTextField } from '../../../ui/text-field.tsx';

export const EMPTY_PAYOUT_DETAILS: PayoutDetails = { accountHolder: '', accountNumber: '', bankCode: '' };

/** IBANs and BICs hold letters, and keyboards must not learn them. */
const BANK_IDENTIFIER_PROPS = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' } as const;

export function PayoutFields(): ReactNode {
  const { control, setFocus } = useFormContext<PayoutDetails>();
  return (
    <>
      <FormTextField
        control={control}
        name="accountHolder"
        label="Name on the account"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('accountNumber')}
      />
      <FormTextField
        control={control}
        name="accountNumber"
        label="Account number or IBAN"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('bankCode')}
        {...BANK_IDENTIFIER_PROPS}
      />
      <FormTextField
        control={control}
        name="bankCode"
        label="Sort code, routing number or BIC"
        hint="Not needed with an IBAN."
        enterKeyHint="done"
        {...BANK_IDENTIFIER_PROPS}
      />
      <Banner
        tone="brand"
        icon={LockKeyhole}
        message="Your bank details are stored encrypted, and are never saved on this phone."
      />
    </>
  );
}
