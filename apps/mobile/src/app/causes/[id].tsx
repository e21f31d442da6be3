export { CauseScreen as default } from '../../features/causes/cause-screen.tsx';
