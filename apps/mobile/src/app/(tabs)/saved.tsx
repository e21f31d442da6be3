export { SavedScreen as default } from '../../features/saved-places/saved-screen.tsx';
