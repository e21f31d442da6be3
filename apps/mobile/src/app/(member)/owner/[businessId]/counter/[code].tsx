export { CounterScreen as default } from '../../../../../features/merchant-codes/counter-screen.tsx';
