export { EditFodReportScreen as default } from '../../../../features/fod/EditFodReportScreen.tsx';
