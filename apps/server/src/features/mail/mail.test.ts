import { reportDiscrepancy } from '@airfield/testing/factories/discrepancies';
import { it } from '@airfield/testing/server/fixtures';
import { receiveMail } from '@airfield/testing/server/receiveMail';
import { expect } from 'vitest';

function receiveSupervisorMail(server, airport) {
  return receiveMail(server, airport.supervisor.tokens.user.email);
}

it('e-mails only urgent alerts by default', async ({ server, airport }) => {
  await reportDiscrepancy(airport, { description: 'Faded paint', severity: 'low' });
  await reportDiscrepancy(airport, { description: 'Hole in runway', severity: 'high' });

  expect(await receiveSupervisorMail(server, airport)).toMatchObject([
    { subject: `${airport.icao}: High discrepancy`, text: expect.stringContaining('Hole in runway') },
  ]);
});

it.for([
  ['all', 'low', 1],
  ['none', 'high', 0],
])(
  'with the preference %s, a %s discrepancy sends %i mail',
  async ([emailPreference, severity, mailCount], { server, airport }) => {
    await airport.supervisor.patch('/preferences', { emailPreference });

    await reportDiscrepancy(airport, { severity });

    expect(await receiveSupervisorMail(server, airport)).toHaveLength(mailCount);
  },
);

it('retries mail after an SMTP outage', async ({ server, airport }) => {
  server.mailbox.setAvailable(false);
  await reportDiscrepancy(airport, { severity: 'high' });
  expect(await receiveSupervisorMail(server, airport)).toEqual([]);

  server.mailbox.setAvailable(true);
  server.clock.advanceMinutes(1);

  expect(await receiveSupervisorMail(server, airport)).toHaveLength(1);
});

it('sends each mail once from two job runners', async ({ server, airport }) => {
  await reportDiscrepancy(airport, { severity: 'high' });

  await Promise.all([receiveSupervisorMail(server, airport), receiveSupervisorMail(server, airport)]);

  expect(await receiveSupervisorMail(server, airport)).toHaveLength(1);
});

it('drops pending mail for a member who has been deactivated', async ({ server, airport }) => {
  await reportDiscrepancy(airport, { severity: 'high' });

  await airport.manager.patch(`members/${airport.supervisor.userId}`, { version: 1, isActive: false });

  expect(await receiveSupervisorMail(server, airport)).toEqual([]);
});
