/** Values by label. One that was not reported is null or empty. */
export type Facts = Record<string, string | null>;
