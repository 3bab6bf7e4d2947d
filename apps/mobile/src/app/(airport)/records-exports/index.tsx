export { RecordsExportListScreen as default } from '../../../features/recordsExport/RecordsExportListScreen.tsx';
