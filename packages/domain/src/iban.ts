const IBAN_MODULUS = 97;
const ALPHANUMERIC_RADIX = 36;

/** Tells an IBAN from a domestic account number. `accountNumber` is upper case without separators. */
export function hasIbanPrefix(accountNumber: string): boolean {
  return /^[A-Z]{2}\d{2}/.test(accountNumber);
}

/** Applies the ISO 13616 checksum, which detects a mistyped or transposed character. */
export function isValidIban(iban: string): boolean {
  if (!/^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(iban)) return false;

  let remainder = 0;
  for (const character of iban.slice(4) + iban.slice(0, 4)) {
    remainder = Number(`${remainder}${parseInt(character, ALPHANUMERIC_RADIX)}`) % IBAN_MODULUS;
  }
  return remainder === 1;
}
