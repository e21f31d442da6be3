export { PaymentScreen as default } from '../../../../../features/received-payments/payment-screen.tsx';
