export { InspectionListScreen as default } from '../../../features/inspections/InspectionListScreen.tsx';
