export { CodesScreen as default } from '../../../../../features/merchant-codes/codes-screen.tsx';
