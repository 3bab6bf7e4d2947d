import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ADMIN_ENTRY_PATH = fileURLToPath(import.meta.resolve('@airfield/server/admin/main'));

/** Runs the operator CLI on a test server's database, and returns its output. */
export async function runAdminCommand(
  { databaseUrl }: { databaseUrl: string },
  commandArguments: string[],
  standardInput = '',
): Promise<string> {
  const execution = promisify(execFile)(process.execPath, [ADMIN_ENTRY_PATH, ...commandArguments], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  execution.child.stdin?.end(standardInput);
  return (await execution).stdout;
}
