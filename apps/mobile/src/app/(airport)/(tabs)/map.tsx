export { MapScreen as default } from '../../../features/assets/MapScreen.tsx';
