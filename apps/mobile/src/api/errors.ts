import { getProblemMessage, type Problem } from '@airfield/domain/errors/problem';

/** No answer came from our server: no network, a timeout, or a reply from a proxy or captive portal. */
export class NetworkError extends Error {}

/** Our server answered and refused. */
export class ApiError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.detail);
    this.problem = problem;
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.problem.status);
}

export function isRetryableError(error: unknown): boolean {
  return !(error instanceof ApiError) || error.problem.status === 429 || error.problem.status >= 500;
}

/** Returns the text for users. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return getProblemMessage(error.problem);
  if (error instanceof NetworkError) return 'Cannot reach the server. Check your connection and try again.';
  return 'Something went wrong. Try again.';
}
