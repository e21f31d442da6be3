export { DealsScreen as default } from '../../../../../features/deals/deals-screen.tsx';
