export { ResultScreen as default } from '../../../features/payments/result/result-screen.tsx';
