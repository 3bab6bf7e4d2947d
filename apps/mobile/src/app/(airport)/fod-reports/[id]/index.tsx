export { FodReportScreen as default } from '../../../../features/fod/FodReportScreen.tsx';
