export type HazardTables = object;
