export type WarehouseTables = object;
