import { getLeaseStatus } from '@airfield/domain/directory/rules';
import { createContact, createLease, createProperty } from '@airfield/testing/factories/directory';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';

it("computes a property's area from its outline", async ({ airport }) => {
  const side = 100 / 111_195;
  const geometry = {
    type: 'Polygon',
    coordinates: [
      [
        [0, 0],
        [side, 0],
        [side, side],
        [0, side],
        [0, 0],
      ],
    ],
  };

  expect(await createProperty(airport, { geometry, areaM2: 1 })).toMatchObject({ areaM2: 10_000 });
});

it('refuses to delete a contact who holds a lease, naming it', async ({ airport }) => {
  const contact = await createContact(airport);
  await createLease(airport, { tenantContactId: contact.id });

  await expect(airport.supervisor.delete(`contacts/${contact.id}`)).rejects.toMatchObject({
    status: 409,
    parameters: { dependents: 'the lease of Hangar 19 to 31 Dec 2027' },
  });
});

it('refuses to delete a property with a lease', async ({ airport }) => {
  const { propertyId } = await createLease(airport);

  await expect(airport.supervisor.delete(`properties/${propertyId}`)).rejects.toMatchObject({
    code: 'record_in_use',
  });
});

describe('a lease', () => {
  it('cannot end before it starts', async ({ airport }) => {
    await expect(
      createLease(airport, { startDate: '2027-02-01', endDate: '2027-01-31' }),
    ).rejects.toMatchObject({ code: 'invalid_lease_term' });
  });

  it('cannot be edited to start after it ends', async ({ airport }) => {
    const { id } = await createLease(airport, { endDate: '2027-12-31' });

    await expect(
      airport.manager.patch(`leases/${id}`, { version: 1, startDate: '2028-01-01' }),
    ).rejects.toMatchObject({ code: 'invalid_lease_term' });
  });

  it.for([
    ['2027-12-31', 1],
    ['2028-01-01', 0],
  ])(
    'that starts on %s overlaps %i lease ending on 31 December',
    async ([startDate, overlapCount], { airport }) => {
      const { propertyId } = await createLease(airport, { endDate: '2027-12-31' });

      const lease = await createLease(airport, { propertyId, startDate, endDate: '2028-12-31' });

      expect(lease.overlappingLeases).toHaveLength(overlapCount);
    },
  );

  it.for(['2026-12-31', '2027-01-01', '2027-12-31', '2028-01-01'])(
    'is listed on %s under the status that the phone gives it',
    async (today, { server, airport }) => {
      const lease = await createLease(airport);
      server.clock.setNow(`${today}T19:00:00Z`);

      expect(await airport.manager.list(`leases?status=${getLeaseStatus(lease, today)}`)).toHaveLength(1);
    },
  );

  it("is found by its tenant's organization", async ({ airport }) => {
    const contact = await createContact(airport, { org: 'Prairie Air' });
    await createLease(airport);
    const { id } = await createLease(airport, { tenantContactId: contact.id });

    expect(await airport.manager.list('leases?search=prairie')).toMatchObject([{ id }]);
  });
});

describe('the end of a lease on 31 December', () => {
  async function applyRulesOn(server, airport, date) {
    server.clock.setNow(`${date}T19:00:00Z`);
    await airport.applyTimeBasedRules();
  }

  it('raises no alert 91 days before', async ({ server, airport }) => {
    await createLease(airport, { endDate: '2027-12-31' });

    await applyRulesOn(server, airport, '2027-10-01');

    expect(await airport.manager.list('alerts')).toEqual([]);
  });

  it('alerts managers once at 90 days and once at 30', async ({ server, airport }) => {
    await createLease(airport, { endDate: '2027-12-31' });

    await applyRulesOn(server, airport, '2027-10-02');
    await applyRulesOn(server, airport, '2027-11-30');
    await applyRulesOn(server, airport, '2027-12-01');
    await applyRulesOn(server, airport, '2027-12-02');

    expect(await airport.manager.list('alerts')).toMatchObject([
      { title: 'Lease ends within 30 days', createdAt: '2027-12-01T19:00:00.000Z' },
      { title: 'Lease ends within 90 days', createdAt: '2027-10-02T19:00:00.000Z' },
    ]);
  });
});
