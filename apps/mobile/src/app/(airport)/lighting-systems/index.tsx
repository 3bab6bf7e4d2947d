export { LightingListScreen as default } from '../../../features/lighting/LightingListScreen.tsx';
