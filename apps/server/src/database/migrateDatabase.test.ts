import { createTemporaryDatabase, dropDatabase, getDatabaseUrl } from '@airfield/testing/server/databases';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { connectDatabase } from './connectDatabase.ts';
import { createMigrator, migrateDatabase } from './migrateDatabase.ts';

async function createDatabaseAt(lastMigrationName) {
  const databaseName = await createTemporaryDatabase();
  const { database } = connectDatabase(getDatabaseUrl(databaseName));
  onTestFinished(async () => {
    await database.destroy();
    await dropDatabase(databaseName);
  });
  await createMigrator(database).migrateTo(lastMigrationName);
  return database;
}

it("replaces a work order's category name with its id, at the same version", async () => {
  const database = await createDatabaseAt('200_bulk_inserts.sql');
  await sql`
    insert into airports (icao, name, timezone) values ('KAAA', 'First', 'UTC'), ('KBBB', 'Second', 'UTC');
    insert into categories (airport_id, name) select id, 'Signs' from airports;
    insert into work_orders (airport_id, number, scope, title, category)
    select id, 1001, 'airfield', 'Replace panel', 'Signs' from airports;
  `.execute(database);

  await migrateDatabase(database);

  const categories = await database.selectFrom('categories').select('id').orderBy('airportId').execute();
  expect(await database.selectFrom('workOrders').selectAll().orderBy('airportId').execute()).toMatchObject([
    { categoryId: categories[0].id, version: 1 },
    { categoryId: categories[1].id, version: 1 },
  ]);
});
