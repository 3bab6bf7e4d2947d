export { InspectionScreen as default } from '../../../../features/inspections/InspectionScreen.tsx';
