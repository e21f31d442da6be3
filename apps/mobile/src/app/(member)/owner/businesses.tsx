export { BusinessSwitcherScreen as default } from '../../../features/dashboard/business-switcher-screen.tsx';
