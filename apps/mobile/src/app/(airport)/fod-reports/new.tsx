export { NewFodReportScreen as default } from '../../../features/fod/NewFodReportScreen.tsx';
