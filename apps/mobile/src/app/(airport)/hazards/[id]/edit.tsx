export { EditHazardScreen as default } from '../../../../features/hazards/EditHazardScreen.tsx';
