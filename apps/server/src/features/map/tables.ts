export type MapTables = object;
