export type ReviewPolicyTables = object;
