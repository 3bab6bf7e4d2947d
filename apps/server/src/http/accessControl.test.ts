import { randomUUID } from 'node:crypto';
import { hasPermission } from '@airfield/domain/members/permissions';
import { createTestAirport } from '@airfield/testing/airports';
import { it } from '@airfield/testing/server/fixtures';
import { describe, expect } from 'vitest';
import { buildServer } from '../buildServer.ts';

function listProtectedRoutes(server) {
  return server.fastify.routeDescriptions.filter((route) => route.permission !== 'public');
}

function listAirportRoutes(server) {
  return listProtectedRoutes(server).filter((route) => route.permission !== 'authenticated');
}

/** Requests each route and groups the routes by response status. */
async function requestRoutes(server, routes, airportId, client) {
  const results = [];
  for (const { method, url } of routes) {
    const response = await server.fastify.inject({
      method,
      url: url.replace(':airportId', airportId).replace(/:\w+/g, randomUUID()),
      headers: client && { authorization: `Bearer ${client.tokens.accessToken}` },
    });
    results.push({ method, url, status: response.statusCode });
  }
  return Object.groupBy(results, (result) => result.status);
}

describe('every route', () => {
  it('refuses a missing token', async ({ server, airport }) => {
    const routesByStatus = await requestRoutes(server, listProtectedRoutes(server), airport.id);

    expect(routesByStatus).toEqual({ 401: expect.any(Array) });
  });

  it("refuses another airport's manager", async ({ server, airport }) => {
    const otherAirport = await createTestAirport(server.url);

    const routesByStatus = await requestRoutes(
      server,
      listAirportRoutes(server),
      airport.id,
      otherAirport.manager,
    );

    expect(routesByStatus).toEqual({ 403: expect.any(Array) });
  });

  it.for(['supervisor', 'maintenance', 'field'])(
    'refuses the %s role without its permission',
    async (role, { server, airport }) => {
      const forbiddenRoutes = listAirportRoutes(server).filter(
        (route) => !hasPermission({ role }, route.permission),
      );

      const routesByStatus = await requestRoutes(server, forbiddenRoutes, airport.id, airport[role]);

      expect(routesByStatus).toEqual({ 403: expect.any(Array) });
    },
  );

  it('checks a permission if it names an airport, except the WebSocket upgrade', ({ server }) => {
    const uncheckedRoutes = server.fastify.routeDescriptions.filter(
      (route) => route.url.includes(':airportId') && ['public', 'authenticated'].includes(route.permission),
    );

    expect(new Set(uncheckedRoutes.map((route) => route.url))).toEqual(
      new Set(['/airports/:airportId/events']),
    );
  });

  it('is in the OpenAPI document', async ({ server, airport }) => {
    const expectedPaths = listProtectedRoutes(server).map((route) => route.url.replace(/:(\w+)/g, '{$1}'));

    const document = await airport.field.get('/openapi.json');

    expect(Object.keys(document.paths)).toEqual(expect.arrayContaining(expectedPaths));
  });
});

it('refuses to register a route that declares no permission', async ({ server, onTestFinished }) => {
  const newServer = await buildServer(server.services, {});
  onTestFinished(() => newServer.close());

  expect(() => newServer.get('/unguarded', () => 'data')).toThrow('declares no config.permission');
});
