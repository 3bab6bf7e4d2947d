import type { Airport, NewAirport } from '@airfield/domain/airports/schemas';
import { addDays, addMinutes, getAirportDate, toInstant } from '@airfield/domain/time/airportTime';
import type { AirportContext } from '@airfield/server/database/context';
import { runTransaction } from '@airfield/server/database/runTransaction';
import { hashPassword } from '@airfield/server/features/accounts/passwords';
import { createAirport } from '@airfield/server/features/airports/createAirport';
import { addMember } from '@airfield/server/features/members/addMember';
import { createApiClient, type ApiClient } from '@airfield/testing/apiClient';
import { createLongLivedSession } from '@airfield/testing/server/fixtureRoutes';
import type { LocalServer } from '@airfield/testing/server/startLocalServer';
import { DEMO_AIRPORTS, DEMO_PASSWORD, DEMO_USERS, getDemoEmail, type DemoUserKey } from './accounts.ts';

/** An airport with an API client for each demo user. */
export type DemoAirport = Airport & Record<DemoUserKey, ApiClient>;

/** Demo records are written through the API while the server's clock is set to when they happened. */
export interface DemoContext {
  server: LocalServer;
  main: DemoAirport;
  second: DemoAirport;
  /** Returns the main airport's date, `dayOffset` days from today. */
  getDate: (dayOffset: number) => string;
  getInstant: (dayOffset: number, localTime: string) => string;
  /** `dayOffset` must be negative, since today's `localTime` may be in the future; use `setMinutesAgo` for today. */
  setTime: (dayOffset: number, localTime: string) => void;
  setMinutesAgo: (minuteCount: number) => void;
  advanceMinutes: (minuteCount: number) => void;
  /** Runs a server function, such as an import or a time-based rule, as the CLI or a job would. */
  runAsSystem: <Result>(
    airport: Airport,
    write: (context: AirportContext) => Promise<Result>,
  ) => Promise<Result>;
}

async function createDemoAirport(
  { services, url }: LocalServer,
  input: NewAirport,
  passwordHash: string,
): Promise<DemoAirport> {
  const airport = await createAirport(services.database, input);
  const clients: Record<string, ApiClient> = {};
  for (const [userKey, user] of Object.entries(DEMO_USERS)) {
    const userId = await addMember(services.database, {
      ...user,
      airportId: airport.id,
      email: getDemoEmail(userKey),
      getPasswordHash: () => Promise.resolve(passwordHash),
    });
    clients[userKey] = createApiClient(url, airport.id, await createLongLivedSession(services, userId));
  }
  return { ...airport, ...(clients as Record<DemoUserKey, ApiClient>) };
}

export async function createDemoContext(server: LocalServer): Promise<DemoContext> {
  const { clock, services } = server;
  const startTime = clock.getNow();
  const { timezone } = DEMO_AIRPORTS.main;
  const getDate = (dayOffset: number): string => addDays(getAirportDate(startTime, timezone), dayOffset);
  const getInstant = (dayOffset: number, localTime: string): string =>
    toInstant(getDate(dayOffset), localTime, timezone);

  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const main = await createDemoAirport(server, DEMO_AIRPORTS.main, passwordHash);
  const second = await createDemoAirport(server, DEMO_AIRPORTS.second, passwordHash);
  await createDemoAirport(server, DEMO_AIRPORTS.empty, passwordHash);

  return {
    server,
    main,
    second,
    getDate,
    getInstant,
    setTime: (dayOffset, localTime) => clock.setNow(getInstant(dayOffset, localTime)),
    setMinutesAgo: (minuteCount) => clock.setNow(addMinutes(startTime, -minuteCount)),
    advanceMinutes: clock.advanceMinutes,
    runAsSystem(airport, write) {
      const now = clock.getNow();
      return runTransaction(services.database, { actorId: null, now }, (database) =>
        write({ database, airportId: airport.id, timezone: airport.timezone, now }),
      );
    },
  };
}
