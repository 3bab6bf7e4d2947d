import { advanceWorkOrder, createWorkOrder, SIGNATURE } from '@airfield/testing/factories/workOrders';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';

async function setAirfieldRoles(airport, roles) {
  const [{ id, version }] = await airport.manager.list('review-policies');
  return airport.manager.patch(`review-policies/${id}`, { version, roles });
}

function signWorkOrder(client, { id, version }) {
  return client.post(`work-orders/${id}/sign`, { version, signature: SIGNATURE });
}

it.for([
  ['airfield', ['maintenance', 'supervisor']],
  ['non_airfield', ['supervisor']],
])('gives a new %s work order the steps of its scope', async ([scope, expectedRoles], { airport }) => {
  await setAirfieldRoles(airport, ['maintenance', 'supervisor']);

  const { reviewSteps } = await createWorkOrder(airport, { scope });

  expect(reviewSteps.map((step) => step.role)).toEqual(expectedRoles);
});

it('applies a change to work that is submitted afterwards', async ({ airport }) => {
  const workOrder = await createWorkOrder(airport, { status: 'in_progress' });
  await setAirfieldRoles(airport, ['manager']);

  expect(await advanceWorkOrder(airport, workOrder, 'in_review')).toMatchObject({
    reviewSteps: [{ role: 'manager' }],
  });
});

it.for([[[]], [['field']]])('refuses the roles %j', async ([roles], { airport }) => {
  await expect(setAirfieldRoles(airport, roles)).rejects.toMatchObject({ status: 400 });
});

describe('with two steps', () => {
  async function submitWorkOrder(airport) {
    await setAirfieldRoles(airport, ['maintenance', 'supervisor']);
    return createWorkOrder(airport, { status: 'in_review' });
  }

  it('closes on the second signature', async ({ airport }) => {
    const signedOnce = await signWorkOrder(airport.maintenance, await submitWorkOrder(airport));
    const signedTwice = await signWorkOrder(airport.supervisor, signedOnce);

    expect([signedOnce.status, signedTwice.status]).toEqual(['in_review', 'closed']);
  });

  it('refuses a signature out of order', async ({ airport }) => {
    await expect(signWorkOrder(airport.supervisor, await submitWorkOrder(airport))).rejects.toMatchObject({
      status: 403,
    });
  });

  it('lets a manager sign only one of them', async ({ airport }) => {
    const signedOnce = await signWorkOrder(airport.manager, await submitWorkOrder(airport));

    await expect(signWorkOrder(airport.manager, signedOnce)).rejects.toMatchObject({
      code: 'already_signed',
    });
  });
});
