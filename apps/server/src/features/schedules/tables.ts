export type ScheduleTables = object;
