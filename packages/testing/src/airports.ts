import type { Credentials, SessionTokens } from '@airfield/domain/accounts/schemas';
import type { Airport } from '@airfield/domain/airports/schemas';
import type { Role, Scope } from '@airfield/domain/members/schemas';
import { createApiClient, postJson, requestSession, type ApiClient } from './apiClient.ts';

export const TEST_PASSWORD = 'correct horse battery';

export interface AirportFixture {
  name?: string;
  timezone?: string;
  icao?: string;
}

export interface MemberFixture {
  role: Role;
  scopes?: Scope[];
  name?: string;
  /** The address of an existing user adds that user, or changes their role and scopes. */
  email?: string;
}

export interface TestAirport extends Airport, Record<Role, ApiClient> {
  addMember: (member: MemberFixture) => Promise<ApiClient>;
  /** Does for this airport what the job runner does each minute. */
  applyTimeBasedRules: () => Promise<void>;
  runQueuedExports: () => Promise<void>;
}

/** Starts another session for a test member. Unlike the member's first, it has the real token lifetime. */
export function signInMember(
  { serverUrl, tokens }: ApiClient,
  credentials: Partial<Credentials> = {},
): Promise<SessionTokens> {
  return requestSession(serverUrl, { email: tokens.user.email, password: TEST_PASSWORD, ...credentials });
}

/** Creates an empty airport in Denver's time zone, with one signed-in member of each role. */
export async function createTestAirport(
  serverUrl: string,
  fixture: AirportFixture = {},
): Promise<TestAirport> {
  const airport = await postJson<Airport>(`${serverUrl}/fixtures/airports`, fixture);

  async function addMember(member: MemberFixture): Promise<ApiClient> {
    const tokens = await postJson<SessionTokens>(`${serverUrl}/fixtures/members`, {
      ...member,
      airportId: airport.id,
    });
    return createApiClient(serverUrl, airport.id, tokens);
  }

  const [manager, supervisor, maintenance, field] = await Promise.all([
    addMember({ role: 'manager', name: 'Morgan Hale' }),
    addMember({ role: 'supervisor', name: 'Alex Chen' }),
    addMember({ role: 'maintenance', name: 'Sam Reyes' }),
    addMember({ role: 'field', name: 'Dana Ortiz' }),
  ]);
  return {
    ...airport,
    manager,
    supervisor,
    maintenance,
    field,
    addMember,
    applyTimeBasedRules: () => postJson(`${serverUrl}/fixtures/time-based-rules`, { id: airport.id }),
    runQueuedExports: () => postJson(`${serverUrl}/fixtures/queued-exports`, {}),
  };
}
