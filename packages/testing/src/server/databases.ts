import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { getErrorMessage } from '@airfield/server/exitWithError';
import pg from 'pg';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const DEVELOPMENT_DATABASE_NAME = 'airfield_dev';

/** Returns `DATABASE_URL`, or else the local server as `psql` finds it: the current user on the local socket. */
export function getDevelopmentDatabaseUrl(): string {
  const host = process.env.PGHOST ?? (existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : '/tmp');
  const user = process.env.PGUSER ?? userInfo().username;
  return (
    process.env.DATABASE_URL ??
    `postgresql:///${DEVELOPMENT_DATABASE_NAME}?${new URLSearchParams({ host, user }).toString()}`
  );
}

/** Returns the address of another database on the development database's server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getRemedy(error: unknown, user: string | undefined): string {
  const sqlState = error instanceof pg.DatabaseError ? error.code : undefined;
  if (sqlState === '28000') return `Create the role: sudo -u postgres createuser --createdb ${user}`;
  if (sqlState === '42501') return `Allow it: sudo -u postgres psql -c 'alter role "${user}" createdb'`;
  if (sqlState) return 'Correct DATABASE_URL in .env.';
  const command =
    process.platform === 'darwin' ? 'brew services start postgresql' : 'sudo service postgresql start';
  return `Set DATABASE_URL in .env, or start the local server: ${command}`;
}

async function runMaintenanceQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new Error(`Cannot use PostgreSQL: ${getErrorMessage(error)}\n${getRemedy(error, client.user)}`, {
      cause: error,
    });
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  return rowCount === 1;
}

export async function createDatabase(databaseName: string, templateName = 'template0'): Promise<void> {
  await runMaintenanceQuery(
    `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

/** Returns the new database's name. */
export async function createTemporaryDatabase(templateName?: string): Promise<string> {
  const databaseName = `airfield_test_${randomUUID().slice(0, 8)}`;
  await createDatabase(databaseName, templateName);
  return databaseName;
}

/** Avoids `with (force)`, which fails for a role that may not terminate an autovacuum worker. */
export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [databaseName],
  );
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)}`);
}
