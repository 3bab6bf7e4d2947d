export type LightingTables = object;
