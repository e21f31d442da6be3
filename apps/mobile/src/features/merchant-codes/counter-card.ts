import type { MerchantCode } from '@halal/contracts/merchant-codes';
import { formatMoney } from '@halal/domain/money';

/** Rules and text only: printers drop background colors by default. The card is A6 wide. */
const STYLES = `
  @page { margin: 12mm }
  body { margin: 0; color: #14201c; font: 11pt/1.35 -apple-system, Roboto, system-ui, sans-serif; text-align: center }
  main { box-sizing: border-box; width: 105mm; margin: 0 auto; padding: 9mm 8mm; border: 2.5mm solid #0b5d4b; border-radius: 8mm }
  h1, p { margin: 0; overflow-wrap: anywhere }
  h1 { font-size: 20pt; line-height: 1.2 }
  .overline { margin-bottom: 2mm; color: #0b5d4b; font-weight: 700; letter-spacing: 0.14em; text-transform: uppercase }
  .amount { margin-top: 2mm; font-size: 15pt; font-weight: 700 }
  img { display: block; width: 72mm; margin: 0 auto 2mm }
`;

export interface CounterCard {
  businessName: string;
  /** Null for the code that takes any amount. */
  amountText: string | null;
  qrPngBase64: string;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns `Lunch set · £8.50`, or null for the code that takes any amount. */
export function describeFixedAmount({ fixedAmountMinor, label }: MerchantCode, currency: string): string | null {
  if (fixedAmountMinor === null) return null;
  const amount = formatMoney(fixedAmountMinor, currency);
  return label ? `${label} · ${amount}` : amount;
}

export function renderCounterCard({ businessName, amountText, qrPngBase64 }: CounterCard): string {
  return `<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8"><title>Counter card</title><style>${STYLES}</style></head>
      <body>
        <main>
          <p class="overline">Scan to pay</p>
          <h1 dir="auto">${escapeHtml(businessName)}</h1>
          ${amountText === null ? '' : `<p class="amount" dir="auto">${escapeHtml(amountText)}</p>`}
          <img alt="QR code" src="data:image/png;base64,${qrPngBase64}">
          <p>Open <b>Halal Directory</b> and tap <b>Pay</b>.<br>Scan the code, or type it in.</p>
        </main>
      </body>
    </html>`;
}
