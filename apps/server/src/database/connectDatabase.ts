import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database, Tables } from './tables.ts';

const MAX_CONNECTION_COUNT = 16;
const CONNECTION_TIMEOUT_MS = 10_000;

/** "2027-01-09 06:42:00.5+00" gives "2027-01-09T06:42:00.500Z". Going through Date takes a tenth of a page's time. */
function toIsoInstant(utcTimestamp: string): string {
  const [date, time, fraction = ''] = utcTimestamp.replace('+00', '').split(/[ .]/);
  return `${date}T${time}.${fraction.padEnd(3, '0').slice(0, 3)}Z`;
}

/** Rows come back in the API's representation: ISO instants, `YYYY-MM-DD` dates and plain numbers. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { builtins } = pg.types;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(builtins.TIMESTAMPTZ, toIsoInstant);
  parsers.setTypeParser(builtins.DATE, String);
  parsers.setTypeParser(builtins.INT8, Number);
  parsers.setTypeParser(builtins.NUMERIC, Number);
  return parsers;
}

/** Without an error listener, a dropped connection ends the process. Its query rejects and the pool replaces it. */
function ignoreConnectionError(): void {}

export function connectDatabase(connectionString: string): { database: Database; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
    // JIT compilation takes longer than any of this server's queries. toIsoInstant needs UTC.
    onConnect: (client) => client.query("set jit = off; set timezone = 'UTC'"),
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    // Keys inside jsonb values are users' data, such as field keys, and must not be renamed.
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { database, pool };
}
