import type { NewAirport } from '@airfield/domain/airports/schemas';
import type { Role, Scope } from '@airfield/domain/members/schemas';

export const DEMO_PASSWORD = 'cleared-to-land';

export const DEMO_AIRPORTS = {
  main: { icao: 'KZHP', name: 'High Plains Intl', timezone: 'America/Denver' },
  second: { icao: 'KZHB', name: 'Heron Bay Municipal', timezone: 'America/New_York' },
  empty: { icao: 'KZCR', name: 'Cedar Ridge Regional', timezone: 'America/Chicago' },
} satisfies Record<string, NewAirport>;

interface DemoUser {
  name: string;
  role: Role;
  scopes: Scope[];
}

const ALL_SCOPES: Scope[] = ['airfield', 'non_airfield'];

export const DEMO_USERS = {
  manager: { name: 'Morgan Hale', role: 'manager', scopes: ALL_SCOPES },
  supervisor: { name: 'Alex Chen', role: 'supervisor', scopes: ALL_SCOPES },
  night: { name: 'Renée Okafor', role: 'supervisor', scopes: ALL_SCOPES },
  maintenance: { name: 'Sam Reyes', role: 'maintenance', scopes: ['airfield'] },
  facilities: { name: 'Priya Nair', role: 'maintenance', scopes: ['non_airfield'] },
  inspector: { name: 'Dana Ortiz', role: 'field', scopes: ALL_SCOPES },
  technician: { name: 'Lee Park', role: 'field', scopes: ALL_SCOPES },
} satisfies Record<string, DemoUser>;

export type DemoUserKey = keyof typeof DEMO_USERS;

export function getDemoEmail(userKey: string): string {
  return `${userKey}@example.com`;
}
