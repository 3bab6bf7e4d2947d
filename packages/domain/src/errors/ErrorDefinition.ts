interface ErrorDefinition {
  status: number;
  /** Text for users. A `{name}` placeholder takes the error's parameter of that name. */
  message: string;
}

export type ErrorDefinitions = Record<string, ErrorDefinition>;
