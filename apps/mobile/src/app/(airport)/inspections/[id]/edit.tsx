export { RunInspectionScreen as default } from '../../../../features/inspections/RunInspectionScreen.tsx';
