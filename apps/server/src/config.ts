import { flagsSchema } from '@airfield/domain/system/schemas';
import { z } from 'zod';

const requiredTextSchema = z.string('is not set').min(1, 'is not set');

const databaseConfigSchema = z.object({ DATABASE_URL: requiredTextSchema });

const serverConfigSchema = databaseConfigSchema.extend({
  JWT_SECRET: z.string('is not set').min(32, 'must have at least 32 characters'),
  MEDIA_DIRECTORY: requiredTextSchema,
  SMTP_URL: requiredTextSchema.pipe(
    z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  ),
  MAIL_FROM: requiredTextSchema,
  SPECIES_DATA_DIRECTORY: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: z.string().default('loopback'),
  DISABLED_FLAGS: z
    .string()
    .default('')
    .transform((text) =>
      text
        .split(',')
        .map((name) => name.trim())
        .filter(Boolean),
    )
    .pipe(z.array(flagsSchema.keyof())),
});

function parseEnvironment<Config>(schema: z.ZodType<Config>, environment: NodeJS.ProcessEnv): Config {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}

export function readDatabaseConfig(environment: NodeJS.ProcessEnv): z.infer<typeof databaseConfigSchema> {
  return parseEnvironment(databaseConfigSchema, environment);
}

export function readServerConfig(environment: NodeJS.ProcessEnv): z.infer<typeof serverConfigSchema> {
  return parseEnvironment(serverConfigSchema, environment);
}
