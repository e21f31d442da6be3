import { press } from './launch-app.tsx';

/** Presses the amount keypad's key for each character of `amountText`. */
export async function enterAmount(amountText) {
  for (const key of amountText) await press(key === '.' ? 'Decimal point' : key);
}
