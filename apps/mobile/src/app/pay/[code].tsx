export { AmountScreen as default } from '../../features/payments/amount/amount-screen.tsx';
