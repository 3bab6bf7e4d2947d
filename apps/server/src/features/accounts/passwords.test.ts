import { signInMember, TEST_PASSWORD } from '@airfield/testing/airports';
import { createApiClient, postJson, requestSession } from '@airfield/testing/apiClient';
import { it } from '@airfield/testing/server/fixtures';
import { receiveCode } from '@airfield/testing/server/receiveMail';
import { describe, expect } from 'vitest';

const NEW_PASSWORD = 'a brand new password';

async function requestCode(server, client) {
  const { email } = client.tokens.user;
  await postJson(`${server.url}/auth/reset-password`, { email });
  return { email, code: await receiveCode(server, email) };
}

function setPassword(server, fields) {
  return postJson(`${server.url}/auth/set-password`, { password: NEW_PASSWORD, ...fields });
}

function changePassword(client, currentPassword = TEST_PASSWORD) {
  return client.post('/auth/change-password', { currentPassword, newPassword: NEW_PASSWORD });
}

describe('a reset code', () => {
  it('sets a new password when typed in lower case with a space', async ({ server, airport }) => {
    const { email, code } = await requestCode(server, airport.supervisor);

    await setPassword(server, { email, code: code.toLowerCase().replace('-', ' ') });

    expect(await requestSession(server.url, { email, password: NEW_PASSWORD })).toHaveProperty('accessToken');
  });

  it('ends the existing sessions', async ({ server, airport }) => {
    await setPassword(server, await requestCode(server, airport.supervisor));

    await expect(airport.supervisor.get('summary')).rejects.toMatchObject({ status: 401 });
  });

  it('works once', async ({ server, airport }) => {
    const reset = await requestCode(server, airport.supervisor);
    await setPassword(server, reset);

    await expect(setPassword(server, reset)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  it('expires after 30 minutes', async ({ server, airport }) => {
    const reset = await requestCode(server, airport.supervisor);
    server.clock.advanceMinutes(30);

    await expect(setPassword(server, reset)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  it('stops working after 5 incorrect attempts', async ({ server, airport }) => {
    const reset = await requestCode(server, airport.supervisor);
    await Promise.allSettled(
      Array.from({ length: 5 }, () => setPassword(server, { ...reset, code: '0000-0000' })),
    );

    await expect(setPassword(server, reset)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  it('is stored as a hash', async ({ server, airport }) => {
    await requestCode(server, airport.supervisor);

    const rows = await server.services.database
      .selectFrom('accountCodes')
      .select('codeHash')
      .where('userId', '=', airport.supervisor.userId)
      .execute();

    expect(rows).toEqual([{ codeHash: expect.stringMatching(/^[\da-f]{64}$/) }]);
  });
});

it('answers a reset for an unknown address like any other', async ({ server }) => {
  await expect(
    postJson(`${server.url}/auth/reset-password`, { email: 'nobody@example.com' }),
  ).resolves.toBeUndefined();
});

describe('a password change', () => {
  it('needs the current password', async ({ airport }) => {
    await expect(changePassword(airport.supervisor, 'incorrect')).rejects.toMatchObject({
      code: 'incorrect_password',
    });
  });

  it('keeps the current session', async ({ airport }) => {
    await changePassword(airport.supervisor);

    expect((await airport.supervisor.fetch('summary')).status).toBe(200);
  });

  it('ends the other sessions', async ({ server, airport }) => {
    const tokens = await signInMember(airport.supervisor);

    await changePassword(airport.supervisor);

    expect((await createApiClient(server.url, airport.id, tokens).fetch('summary')).status).toBe(401);
  });
});
