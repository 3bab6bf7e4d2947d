import { z } from 'zod';
import { ERROR_CATALOG } from './catalog.ts';
import type { ErrorDefinitions } from './ErrorDefinition.ts';

/** RFC 9457 problem details. */
export const problemSchema = z.object({
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  errors: z.record(z.string(), z.string()).optional().describe('A message for each invalid field'),
  parameters: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  currentRecord: z.record(z.string(), z.unknown()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

export function getProblemMessage(problem: Pick<Problem, 'code' | 'errors' | 'parameters'>): string {
  const definitions: ErrorDefinitions = ERROR_CATALOG;
  // A newer server can send a code that this build does not have.
  const template = definitions[problem.code]?.message ?? 'The server did not accept this.';
  const message = template.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    String(problem.parameters?.[name] ?? ''),
  );
  const [firstFieldMessage] = Object.values(problem.errors ?? {});
  return firstFieldMessage ? `${message} ${firstFieldMessage}` : message;
}
