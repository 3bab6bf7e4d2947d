export { NewRecordsExportScreen as default } from '../../../features/recordsExport/NewRecordsExportScreen.tsx';
