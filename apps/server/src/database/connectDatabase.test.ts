import { getDatabaseUrl } from '@airfield/testing/server/databases';
import { expect, it, onTestFinished } from 'vitest';
import { connectDatabase } from './connectDatabase.ts';

it.each(['2027-01-09T06:42:00.000Z', '2027-01-09T06:42:00.500Z', '2027-07-09T23:59:59.047Z'])(
  'returns %s as it was stored, whatever time zone the connection asks for',
  async (instant) => {
    const url = new URL(getDatabaseUrl('postgres'));
    url.searchParams.set('options', '-c timezone=Asia/Kathmandu');
    const { pool } = connectDatabase(url.href);
    onTestFinished(() => pool.end());

    const { rows } = await pool.query('select $1::timestamptz as instant', [instant]);

    expect(rows).toEqual([{ instant }]);
  },
);
