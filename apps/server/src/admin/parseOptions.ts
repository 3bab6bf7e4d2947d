import type { z } from 'zod';

export function parseOptions<Options>(schema: z.ZodType<Options>, options: unknown): Options {
  const result = schema.safeParse(options);
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map((issue) => `--${String(issue.path[0])}: ${issue.message}`).join('\n'),
  );
}
