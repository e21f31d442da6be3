export { DonateScreen as default } from '../../../features/causes/donate-screen.tsx';
