export type CustomFieldTables = object;
