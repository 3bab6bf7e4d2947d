export type SpeciesTables = object;
