import type { ErrorCode } from './catalog.ts';
import type { Problem } from './problem.ts';

type ProblemExtensions = Pick<Problem, 'errors' | 'parameters' | 'currentRecord'>;

/** A broken rule. `message` is for programmers; `code` selects the HTTP status and the text for users. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly extensions: ProblemExtensions;

  constructor(code: ErrorCode, message: string, extensions: ProblemExtensions = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.extensions = extensions;
  }
}
