export { BusinessScreen as default } from '../../features/discover/detail/business-screen.tsx';
