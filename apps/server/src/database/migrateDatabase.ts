import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './tables.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

function createMigration(fileName: string): Migration {
  return {
    async up(database) {
      await sql.raw(await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8')).execute(database);
    },
  };
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((fileName) => fileName.endsWith('.sql'));
  return Object.fromEntries(fileNames.map((fileName) => [fileName, createMigration(fileName)]));
}

export function createMigrator(database: Database): Migrator {
  return new Migrator({ db: database, provider: { getMigrations } });
}

/** Applies pending migrations in one transaction, under a lock that concurrent processes wait for. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { error } = await createMigrator(database).migrateToLatest();
  if (error) throw error as Error;
}
