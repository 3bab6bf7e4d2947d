import { createApiClient, requestSession } from '@airfield/testing/apiClient';
import { it } from '@airfield/testing/server/fixtures';
import { runAdminCommand } from '@airfield/testing/server/runAdminCommand';
import { expect } from 'vitest';

it('creates an airport whose first manager can sign in', async ({ server }) => {
  await runAdminCommand(server, [
    'create-airport',
    '--icao=kaaa',
    '--name=Alder Field',
    '--timezone=America/Chicago',
  ]);
  await runAdminCommand(
    server,
    [
      'add-member',
      '--icao=KAAA',
      '--email=kim@example.com',
      '--name=Kim',
      '--role=manager',
      '--scopes=airfield',
    ],
    'a long password\n',
  );

  const tokens = await requestSession(server.url, { email: 'kim@example.com', password: 'a long password' });

  expect(await createApiClient(server.url, '', tokens).list('/airports')).toMatchObject([
    { icao: 'KAAA', role: 'manager', scopes: ['airfield'] },
  ]);
});

it('names an invalid option', async ({ server }) => {
  await expect(
    runAdminCommand(server, ['create-airport', '--icao=KBBB', '--name=Birch', '--timezone=Mountain']),
  ).rejects.toThrow('--timezone: Use a time zone name');
});
