export { HazardListScreen as default } from '../../../features/hazards/HazardListScreen.tsx';
