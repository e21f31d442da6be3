export { ReviewScreen as default } from '../../../features/applications/review-screen.tsx';
