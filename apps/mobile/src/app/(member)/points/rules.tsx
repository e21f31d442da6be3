export { PointsRulesScreen as default } from '../../../features/rewards/points-rules-screen.tsx';
