export { ScanScreen as default } from '../features/payments/scanner/scan-screen.tsx';
