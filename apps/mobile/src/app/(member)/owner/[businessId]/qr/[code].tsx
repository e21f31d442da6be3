export { FixedCodeScreen as default } from '../../../../../features/merchant-codes/fixed-code-screen.tsx';
