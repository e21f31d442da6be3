export { ListScreen as default } from '../../features/discover/lists/list-screen.tsx';
