export type TerminalMapTables = object;
