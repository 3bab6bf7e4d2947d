import type { MemberAirport } from '@airfield/domain/airports/schemas';
import { createApiClient, requestSession, type ApiClient } from '@airfield/testing/apiClient';
import { DEMO_AIRPORTS, DEMO_PASSWORD, getDemoEmail, type DemoUserKey } from './accounts.ts';

export async function signInToDemo(
  serverUrl: string,
  userKey: DemoUserKey,
  airportKey: keyof typeof DEMO_AIRPORTS = 'main',
): Promise<ApiClient> {
  const { icao } = DEMO_AIRPORTS[airportKey];
  const tokens = await requestSession(serverUrl, { email: getDemoEmail(userKey), password: DEMO_PASSWORD });
  const airports = await createApiClient(serverUrl, '', tokens).list<MemberAirport>('/airports');
  const airport = airports.find((candidate) => candidate.icao === icao);
  if (!airport) throw new Error(`${serverUrl} has no demo airport with icao ${icao}`);
  return createApiClient(serverUrl, airport.id, tokens);
}
