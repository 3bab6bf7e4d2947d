export type ReadinessTables = object;
