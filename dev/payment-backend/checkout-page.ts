import { formatMoney } from '@halal/domain/money';
import type { StoredCharge } from './charge-store.ts';

const STYLES = `
  :root { color-scheme: light dark; --background: #faf8f3; --surface: #fff; --muted-surface: #efece4; --text: #14201c;
    --muted: #59655f; --border: #e6e2d8; --brand: #0b6652; --on-brand: #fff; --brand-soft: #e0f0e9; --danger: #b42318;
    --danger-soft: #fde9e6; --accent: #875300; --accent-soft: #fcf0d6 }
  @media (prefers-color-scheme: dark) {
    :root { --background: #0e1513; --surface: #18211e; --muted-surface: #232e2a; --text: #f1f4f1; --muted: #a3b0aa;
      --border: #29342f; --brand: #5cd0ac; --on-brand: #06281f; --brand-soft: #14332a; --danger: #ff9a8e;
      --danger-soft: #3d1a16; --accent: #f2c260; --accent-soft: #332813 }
  }
  * { box-sizing: border-box; margin: 0 }
  body { background: var(--background); color: var(--text); font: 15px/20px system-ui, sans-serif; text-align: center }
  main { display: flex; flex-direction: column; gap: 12px; max-width: 420px; min-height: min(100dvh, 860px);
    margin: auto; padding: 24px 16px 32px }
  h1 { font-size: 20px; line-height: 26px; margin-top: 20px }
  p { color: var(--muted) }
  .tag { align-self: center; padding: 6px 12px; border-radius: 99px; background: var(--accent-soft);
    color: var(--accent); font-size: 13px; font-weight: 700 }
  .amount { color: var(--text); font-size: clamp(32px, 13vw, 56px); line-height: 1.2; font-weight: 800;
    letter-spacing: -0.02em; overflow-wrap: anywhere }
  .card { display: grid; align-content: space-between; aspect-ratio: 1.7; margin: 16px 0 4px; padding: 24px;
    border-radius: 22px; background: linear-gradient(135deg, #0b5d4b, #083f33); color: #fff; text-align: start }
  .chip { width: 44px; height: 32px; border-radius: 7px; background: #e5ac3a }
  .number { font-size: 21px; font-weight: 600; letter-spacing: 0.12em }
  .holder { display: flex; justify-content: space-between; font-size: 13px; letter-spacing: 0.06em }
  form { display: grid; gap: 10px; margin-top: auto; padding-top: 24px }
  button { min-height: 54px; border: 0; border-radius: 99px; background: var(--muted-surface); color: var(--text);
    font: inherit; font-size: 16px; font-weight: 700; cursor: pointer }
  button[value=approve] { background: var(--brand); color: var(--on-brand) }
  button:active { opacity: 0.8 }
  svg { align-self: center; width: 112px; margin-top: 96px; padding: 28px; border-radius: 50%; fill: none;
    stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round }
  .success { background: var(--brand-soft); stroke: var(--brand) }
  .failure { background: var(--danger-soft); stroke: var(--danger) }`;

const SUCCESS_ICON = '<svg class="success" viewBox="0 0 24 24" aria-hidden="true"><path d="M20 6 9 17l-5-5"/></svg>';
const FAILURE_ICON =
  '<svg class="failure" viewBox="0 0 24 24" aria-hidden="true"><path d="M18 6 6 18M6 6l12 12"/></svg>';

const RESULT_HEADINGS = {
  succeeded: `${SUCCESS_ICON}<h1>Payment approved</h1>`,
  refunded: `${SUCCESS_ICON}<h1>Payment refunded</h1>`,
  declined: `${FAILURE_ICON}<h1>Payment declined</h1>`,
  expired: `${FAILURE_ICON}<h1>This payment has expired</h1>`,
};

function renderContent(charge: StoredCharge | undefined): string {
  const closingHint = '<p>Close this page to return to the app.</p>';
  if (!charge) return `${FAILURE_ICON}<h1>We can't find this payment</h1>${closingHint}`;

  const amount = formatMoney(charge.amountMinor, charge.currency);
  if (charge.status !== 'pending')
    return `${RESULT_HEADINGS[charge.status]}<p class="amount">${amount}</p>${closingHint}`;
  return `
    <h1>Confirm your payment</h1>
    <p class="amount">${amount}</p>
    <div class="card" role="img" aria-label="Test card ending in 4242">
      <span class="chip"></span>
      <span class="number">•••• •••• •••• 4242</span>
      <span class="holder"><span>TEST CARD</span><span>12/34</span></span>
    </div>
    <p>Your bank needs you to approve this payment.</p>
    <form method="post">
      <button name="decision" value="approve">Approve ${amount}</button>
      <button name="decision" value="decline">Decline</button>
    </form>`;
}

/** The page holds no text that a user supplied, so nothing needs escaping. */
export function renderCheckoutPage(charge: StoredCharge | undefined): string {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>Test checkout</title>
      <style>${STYLES}</style>
      <main><span class="tag">Test mode · no real money</span>${renderContent(charge)}</main>
    </html>`;
}
