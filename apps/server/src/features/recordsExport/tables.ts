export type RecordsExportTables = object;
