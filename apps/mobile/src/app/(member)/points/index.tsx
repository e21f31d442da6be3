export { PointsScreen as default } from '../../../features/rewards/points-screen.tsx';
