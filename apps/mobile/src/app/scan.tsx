export { ScanScreen as default } from '../features/payments/scan-screen.tsx';
