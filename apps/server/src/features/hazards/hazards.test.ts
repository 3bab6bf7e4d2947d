import { createHazardWithAction, reportHazard } from '@airfield/testing/factories/hazards';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';

it('computes the score and ignores one that is sent', async ({ airport }) => {
  expect(await reportHazard(airport, { likelihood: 4, severity: 4, riskScore: 1 })).toMatchObject({
    riskScore: 16,
    riskLevel: 'high',
  });
});

it('keeps each assessment with its residual risk and assessor', async ({ airport }) => {
  const { id } = await reportHazard(airport, { likelihood: 2 });

  const hazard = await airport.supervisor.post(`hazards/${id}/assess`, {
    likelihood: 4,
    severity: 3,
    residualLikelihood: 2,
    residualSeverity: 3,
  });

  expect(hazard.assessments).toMatchObject([
    { likelihood: 2, assessedBy: airport.field.userId },
    { likelihood: 4, residualLikelihood: 2, assessedBy: airport.supervisor.userId },
  ]);
});

it('lists the highest risk first', async ({ airport }) => {
  await reportHazard(airport, { likelihood: 4, severity: 3 });
  await reportHazard(airport, { likelihood: 1, severity: 2 });

  expect(await airport.manager.list('hazards')).toMatchObject([{ riskScore: 12 }, { riskScore: 2 }]);
});

it('needs a reason to void a hazard', async ({ airport }) => {
  const { id } = await reportHazard(airport);

  await expect(airport.manager.delete(`hazards/${id}`)).rejects.toMatchObject({ code: 'reason_required' });
});

describe('alerts', () => {
  it.for([
    [3, 4, 0],
    [5, 3, 1],
    [1, 5, 1],
  ])(
    'a report of %i × %i gives its own reporter %i',
    async ([likelihood, severity, alertCount], { airport }) => {
      await airport.supervisor.post('hazards', { title: 'Blind crossing', likelihood, severity });

      expect(await airport.supervisor.list('alerts')).toHaveLength(alertCount);
    },
  );

  it('are raised once for a hazard that becomes high twice', async ({ airport }) => {
    const { id } = await reportHazard(airport, { likelihood: 2, severity: 4 });

    await airport.supervisor.patch(`hazards/${id}`, { version: 1, likelihood: 4 });
    await airport.supervisor.patch(`hazards/${id}`, { version: 2, likelihood: 2 });
    await airport.supervisor.patch(`hazards/${id}`, { version: 3, likelihood: 5 });

    expect(await airport.manager.list('alerts')).toMatchObject([{ title: 'High hazard', isUrgent: true }]);
  });

  it("tell an action's owner once that it is overdue", async ({ airport }) => {
    await createHazardWithAction(airport, { dueAt: '2020-01-01T00:00:00Z' });

    await airport.applyTimeBasedRules();
    await airport.applyTimeBasedRules();

    expect(await airport.maintenance.list('alerts')).toMatchObject([
      { kind: 'action_overdue' },
      { kind: 'action_assigned' },
    ]);
  });
});

describe('a corrective action', () => {
  it('keeps its hazard from closing', async ({ airport }) => {
    const { id } = await createHazardWithAction(airport);

    await expect(airport.supervisor.post(`hazards/${id}/close`)).rejects.toMatchObject({
      status: 409,
      code: 'actions_open',
    });
  });

  it('lets the hazard close once its owner completes it', async ({ airport }) => {
    const { id, correctiveActions } = await createHazardWithAction(airport);

    await airport.maintenance.post(`hazards/${id}/complete-action`, { id: correctiveActions[0].id });

    expect(await airport.supervisor.post(`hazards/${id}/close`)).toMatchObject({ status: 'closed' });
  });

  it('cannot be completed by the reporter', async ({ airport }) => {
    const { id, correctiveActions } = await createHazardWithAction(airport);

    await expect(
      airport.field.post(`hazards/${id}/complete-action`, { id: correctiveActions[0].id }),
    ).rejects.toMatchObject({ status: 403 });
  });

  it('shows a maintenance lead its own hazard only', async ({ airport }) => {
    await reportHazard(airport);
    const { id } = await createHazardWithAction(airport);

    expect(await airport.maintenance.list('hazards')).toMatchObject([{ id, status: 'mitigating' }]);
  });
});
