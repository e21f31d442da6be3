export { FindBusinessScreen as default } from '../../../features/applications/find-business-screen.tsx';
