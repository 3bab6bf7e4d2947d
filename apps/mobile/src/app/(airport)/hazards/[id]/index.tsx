export { HazardScreen as default } from '../../../../features/hazards/HazardScreen.tsx';
