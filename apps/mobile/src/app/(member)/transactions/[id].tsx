export { ReceiptScreen as default } from '../../../features/transactions/receipt-screen.tsx';
