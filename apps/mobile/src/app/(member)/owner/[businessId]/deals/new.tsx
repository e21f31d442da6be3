export { DealFormScreen as default } from '../../../../../features/deals/deal-form-screen.tsx';
