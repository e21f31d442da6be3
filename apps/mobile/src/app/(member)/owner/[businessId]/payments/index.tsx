export { PaymentsScreen as default } from '../../../../../features/received-payments/payments-screen.tsx';
