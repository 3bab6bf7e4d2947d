export type FodTables = object;
