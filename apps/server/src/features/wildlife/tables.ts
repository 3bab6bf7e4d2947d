export type WildlifeTables = object;
