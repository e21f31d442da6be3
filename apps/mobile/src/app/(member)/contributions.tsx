export { ContributionsScreen as default } from '../../features/causes/contributions-screen.tsx';
