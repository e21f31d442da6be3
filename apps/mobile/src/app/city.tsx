export { CityScreen as default } from '../features/discover/city-screen.tsx';
