export { NewHazardScreen as default } from '../../../features/hazards/NewHazardScreen.tsx';
