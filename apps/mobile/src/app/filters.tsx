export { FiltersScreen as default } from '../features/discover/filters-screen.tsx';
