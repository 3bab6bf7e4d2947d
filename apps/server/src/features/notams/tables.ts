export type NotamTables = object;
