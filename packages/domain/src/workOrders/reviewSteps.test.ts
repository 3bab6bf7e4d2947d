import { expect, it } from 'vitest';
import { buildReviewSteps, getSignableStep } from './reviewSteps.ts';

const STEPS = buildReviewSteps(['maintenance', 'supervisor']);

it('refuses a signature out of order', () => {
  expect(() => getSignableStep({ userId: 'alex', role: 'supervisor' }, STEPS)).toThrow('cannot sign');
});

it("lets a manager sign another role's step", () => {
  expect(getSignableStep({ userId: 'morgan', role: 'manager' }, STEPS).role).toBe('maintenance');
});

it('lets one person sign only one step', () => {
  const steps = [{ ...STEPS[0], signedBy: 'morgan' }, STEPS[1]];

  expect(() => getSignableStep({ userId: 'morgan', role: 'manager' }, steps)).toThrow('already signed');
});
