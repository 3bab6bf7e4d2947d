import { randomUUID } from 'node:crypto';
import { createTestAirport } from '@airfield/testing/airports';
import { createApiClient, postJson, requestSession } from '@airfield/testing/apiClient';
import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { createTask } from '@airfield/testing/factories/tasks';
import { it } from '@airfield/testing/server/fixtures';
import { receiveCode, receiveMail } from '@airfield/testing/server/receiveMail';
import { describe, expect } from 'vitest';

function inviteMember(airport, fields = {}) {
  return airport.manager.post('members', {
    email: `${randomUUID()}@example.com`,
    name: 'Kim Lund',
    role: 'supervisor',
    scopes: ['airfield'],
    ...fields,
  });
}

describe('an invitation', () => {
  it('lets a new user set a password with the e-mailed code', async ({ server, airport }) => {
    const { email } = await inviteMember(airport);

    const credentials = { email, password: 'a long password' };
    await postJson(`${server.url}/auth/set-password`, {
      ...credentials,
      code: await receiveCode(server, email),
    });
    const tokens = await requestSession(server.url, credentials);

    expect(await createApiClient(server.url, airport.id, tokens).list('/airports')).toMatchObject([
      { id: airport.id, role: 'supervisor', scopes: ['airfield'] },
    ]);
  });

  it('allows no sign-in before it is accepted', async ({ server, airport }) => {
    const { email } = await inviteMember(airport);

    await expect(requestSession(server.url, { email, password: 'anything' })).rejects.toMatchObject({
      status: 401,
    });
  });

  it('sends no code to a user who has a password', async ({ server, airport }) => {
    const { email } = (await createTestAirport(server.url)).supervisor.tokens.user;

    await inviteMember(airport, { email });

    expect(await receiveMail(server, email)).toMatchObject([
      { text: expect.stringContaining('your usual password') },
    ]);
  });

  it('is refused for a current member', async ({ airport }) => {
    await expect(inviteMember(airport, { email: airport.manager.tokens.user.email })).rejects.toMatchObject({
      code: 'already_member',
    });
  });
});

describe('the last manager', () => {
  it.for([{ role: 'supervisor' }, { isActive: false }])(
    'cannot be changed to %o',
    async (changes, { airport }) => {
      await inviteMember(airport, { role: 'manager' });

      await expect(
        airport.manager.patch(`members/${airport.manager.userId}`, { version: 1, ...changes }),
      ).rejects.toMatchObject({ code: 'last_manager' });
    },
  );

  it('remains when two managers demote each other concurrently', async ({ airport }) => {
    const secondManager = await airport.addMember({ role: 'manager' });

    await Promise.allSettled([
      airport.manager.patch(`members/${secondManager.userId}`, { version: 1, role: 'field' }),
      secondManager.patch(`members/${airport.manager.userId}`, { version: 1, role: 'field' }),
    ]);

    expect((await airport.field.list('members')).filter(({ role }) => role === 'manager')).toHaveLength(1);
  });
});

it('refuses a deactivated member at once', async ({ airport }) => {
  await airport.manager.patch(`members/${airport.supervisor.userId}`, { version: 1, isActive: false });

  await expect(airport.supervisor.get('summary')).rejects.toMatchObject({ status: 403 });
});

it('keeps only the alerts that a new role may read', async ({ airport }) => {
  await reportDiscrepancy(airport);
  await createTask(airport, { assigneeId: airport.supervisor.userId });

  await airport.manager.patch(`members/${airport.supervisor.userId}`, { version: 1, role: 'maintenance' });

  expect(await airport.supervisor.list('alerts')).toMatchObject([{ entity: 'task' }]);
});

it("shows a colleague's address to managers only", async ({ airport }) => {
  expect(await airport.supervisor.get(`members/${airport.field.userId}`)).toMatchObject({
    name: 'Dana Ortiz',
    email: null,
  });
});
