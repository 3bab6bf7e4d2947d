import { expect, it } from 'vitest';
import { hasEnoughSigners } from './rules.ts';

it.each([
  [['supervisor', 'supervisor'], ['supervisor', 'manager'], true],
  [['supervisor', 'supervisor'], ['supervisor', 'maintenance'], false],
  [['maintenance', 'manager'], ['manager', 'supervisor'], false],
])('steps %j can be signed by %j: %s', (roles, memberRoles, expected) => {
  const members = memberRoles.map((role) => ({ role, scopes: ['airfield'], isActive: true }));

  expect(hasEnoughSigners({ scope: 'airfield', roles }, members)).toBe(expected);
});
