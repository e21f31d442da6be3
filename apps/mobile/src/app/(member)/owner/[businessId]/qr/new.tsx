export { NewCodeScreen as default } from '../../../../../features/merchant-codes/new-code-screen.tsx';
