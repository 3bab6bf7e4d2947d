export function getErrorMessage(error: unknown): string {
  // A refused connection to a host with several addresses is an AggregateError with an empty message.
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join('; ');
  return error instanceof Error ? error.message : String(error);
}

export function exitWithError(error: unknown): never {
  console.error(getErrorMessage(error));
  process.exit(1);
}
