export { RecommendScreen as default } from '../../features/recommendations/recommend-screen.tsx';
