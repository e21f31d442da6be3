export { SettlementsScreen as default } from '../../../../features/settlements/settlements-screen.tsx';
