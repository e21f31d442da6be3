export { RecommendationsScreen as default } from '../../features/recommendations/recommendations-screen.tsx';
