export { NewInspectionScreen as default } from '../../../features/inspections/NewInspectionScreen.tsx';
