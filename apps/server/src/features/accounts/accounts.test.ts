import { signInMember, TEST_PASSWORD } from '@airfield/testing/airports';
import { createApiClient, postJson } from '@airfield/testing/apiClient';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';
import { hashPassword } from './passwords.ts';

function failSignIns(client, attemptCount) {
  return Promise.allSettled(
    Array.from({ length: attemptCount }, () => signInMember(client, { password: 'incorrect' })),
  );
}

function refreshSession(server, { refreshToken }) {
  return postJson(`${server.url}/auth/refresh`, { refreshToken });
}

describe('sign-in', () => {
  it('accepts the address in any letter case', async ({ airport }) => {
    const { user } = airport.supervisor.tokens;

    expect(await signInMember(airport.supervisor, { email: user.email.toUpperCase() })).toMatchObject({
      user,
    });
  });

  it.for([{ password: 'incorrect' }, { email: 'nobody@example.com' }])(
    'gives the same refusal for %o',
    async (credentials, { airport }) => {
      await expect(signInMember(airport.supervisor, credentials)).rejects.toMatchObject({
        status: 401,
        code: 'invalid_credentials',
        detail: 'Invalid credentials',
      });
    },
  );

  it('is throttled after 10 failures', async ({ airport }) => {
    await failSignIns(airport.supervisor, 10);

    await expect(signInMember(airport.supervisor)).rejects.toMatchObject({ status: 429 });
  });

  it('works again 15 minutes after the failures', async ({ server, airport }) => {
    await failSignIns(airport.supervisor, 10);
    server.clock.advanceMinutes(15);

    expect(await signInMember(airport.supervisor)).toHaveProperty('accessToken');
  });
});

describe('an access token', () => {
  it('expires after 15 minutes', async ({ server, airport }) => {
    const client = createApiClient(server.url, airport.id, await signInMember(airport.supervisor));
    server.clock.advanceMinutes(15);

    await expect(client.get('summary')).rejects.toMatchObject({ status: 401 });
  });

  it('stops working at sign-out', async ({ server, airport }) => {
    await postJson(`${server.url}/auth/logout`, { refreshToken: airport.supervisor.tokens.refreshToken });

    await expect(airport.supervisor.get('summary')).rejects.toMatchObject({ status: 401 });
  });
});

describe('a refresh token', () => {
  it('works again while its successor is unused', async ({ server, airport }) => {
    await refreshSession(server, airport.supervisor.tokens);

    expect(await refreshSession(server, airport.supervisor.tokens)).toHaveProperty('accessToken');
  });

  it('is refused once its successor has been used', async ({ server, airport }) => {
    const successor = await refreshSession(server, airport.supervisor.tokens);
    await refreshSession(server, successor);

    await expect(refreshSession(server, airport.supervisor.tokens)).rejects.toMatchObject({ status: 401 });
  });

  it('expires after 30 days', async ({ server, airport }) => {
    server.clock.advanceMinutes(30 * 24 * 60);

    await expect(refreshSession(server, airport.supervisor.tokens)).rejects.toMatchObject({ status: 401 });
  });
});

it('hashes passwords with argon2id', async () => {
  expect(await hashPassword(TEST_PASSWORD)).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
});
