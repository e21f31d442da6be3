import { hasIbanPrefix, isValidIban } from '@halal/domain/iban';
import { z } from 'zod';

const bankIdentifierSchema = z
  .string()
  .toUpperCase()
  .overwrite((text) => text.replace(/[\s.-]/g, ''));

export const payoutDetailsSchema = z
  .object({
    accountHolder: z.string().trim().min(1, 'Enter the name on the account.').max(120, 'Use at most 120 characters.'),
    /** An IBAN or a domestic account number. */
    accountNumber: bankIdentifierSchema
      .regex(/^[A-Z\d]{6,34}$/, 'Enter an account number or an IBAN.')
      .refine((text) => !hasIbanPrefix(text) || isValidIban(text), 'That IBAN has a mistake. Check each character.'),
    /** A sort code, routing number or BIC. May be empty with an IBAN. */
    bankCode: bankIdentifierSchema.regex(/^([A-Z\d]{3,11})?$/, 'Enter a sort code, routing number or BIC.'),
  })
  .refine((details) => details.bankCode !== '' || hasIbanPrefix(details.accountNumber), {
    path: ['bankCode'],
    error: 'Enter the sort code or routing number.',
  });
export type PayoutDetails = z.infer<typeof payoutDetailsSchema>;

/** All that the app is ever sent of payout details. */
export const maskedPayoutDetailsSchema = z.object({
  accountHolder: z.string(),
  /** Such as `•••• 5678`. */
  maskedAccountNumber: z.string(),
});
export type MaskedPayoutDetails = z.infer<typeof maskedPayoutDetailsSchema>;
