export { GiveScreen as default } from '../../features/causes/give-screen.tsx';
