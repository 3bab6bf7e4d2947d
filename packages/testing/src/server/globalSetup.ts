import { connectDatabase } from '@airfield/server/database/connectDatabase';
import { migrateDatabase } from '@airfield/server/database/migrateDatabase';
import { createTemporaryDatabase, dropDatabase, getDatabaseUrl } from './databases.ts';

/** Migrates one database that each test file copies. Returns Vitest's teardown. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const databaseName = await createTemporaryDatabase();
  const { database } = connectDatabase(getDatabaseUrl(databaseName));
  await migrateDatabase(database).finally(() => database.destroy());

  process.env.TEMPLATE_DATABASE_NAME = databaseName;
  return () => dropDatabase(databaseName);
}
