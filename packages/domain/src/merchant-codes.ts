/** Crockford's Base32, which omits the letters that look like digits. */
export const MERCHANT_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const MERCHANT_CODE_LENGTH = 8;

const QR_PAYLOAD_PREFIX = 'halaldirectory://pay/';
const CODE_PATTERN = new RegExp(`^[${MERCHANT_CODE_ALPHABET}]{${MERCHANT_CODE_LENGTH}}$`);

/** Returns the text that a merchant's QR image encodes. It is also the app's deep link. */
export function buildQrPayload(code: string): string {
  return QR_PAYLOAD_PREFIX + code;
}

/** Returns "ABCD-2345", the form printed beneath a QR image. */
export function formatMerchantCode(code: string): string {
  return `${code.slice(0, MERCHANT_CODE_LENGTH / 2)}-${code.slice(MERCHANT_CODE_LENGTH / 2)}`;
}

/** Returns the normalized code in a scanned QR payload or in typed text, or null for any other text. */
export function parseMerchantCode(text: string): string | null {
  const trimmedText = text.trim();
  const isPayload = trimmedText.toLowerCase().startsWith(QR_PAYLOAD_PREFIX);
  const code = (isPayload ? trimmedText.slice(QR_PAYLOAD_PREFIX.length) : trimmedText)
    .toUpperCase()
    .replace(/[\s\-‐-—]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE_PATTERN.test(code) ? code : null;
}
