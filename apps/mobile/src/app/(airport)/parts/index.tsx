export { PartListScreen as default } from '../../../features/warehouse/PartListScreen.tsx';
