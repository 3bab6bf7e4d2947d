import { once } from 'node:events';
import { CLOSE_CODES } from '@airfield/domain/realtime/events';
import { addMinutes } from '@airfield/domain/time/airportTime';
import { signInMember } from '@airfield/testing/airports';
import { subscribeToEvents } from '@airfield/testing/events';
import { it } from '@airfield/testing/server/fixtures';
import { expect } from 'vitest';
import WebSocket from 'ws';
import { sendEvent } from './subscriptions.ts';

async function openSocket(server, airport) {
  const connection = once(server.fastify.websocketServer, 'connection');
  const clientSocket = new WebSocket(`${server.url.replace('http', 'ws')}/airports/${airport.id}/events`);
  await once(clientSocket, 'open');
  const [serverSocket] = await connection;
  return { clientSocket, serverSocket };
}

function sendMegabytes(socket, megabyteCount) {
  for (let index = 0; index < megabyteCount; index++)
    sendEvent(socket, { type: 'alert', body: 'x'.repeat(1024 * 1024) });
}

it('drops a client that never authenticates', async ({ server, airport }) => {
  const { clientSocket } = await openSocket(server, airport);

  const [closeCode] = await once(clientSocket, 'close');

  expect(closeCode).toBe(CLOSE_CODES.unauthenticated);
});

it('drops a client that never reads', async ({ server, airport, onTestFinished }) => {
  const { clientSocket, serverSocket } = await openSocket(server, airport);
  onTestFinished(() => clientSocket.terminate());
  clientSocket.pause();

  sendMegabytes(serverSocket, 64);

  expect(serverSocket.readyState).not.toBe(WebSocket.OPEN);
});

it('closes a socket when its token expires', async ({ server, airport }) => {
  const tokens = await signInMember(airport.supervisor);
  const remainingMinutes = 0.02;
  server.clock.setNow(addMinutes(tokens.expiresAt, -remainingMinutes));

  const stream = await subscribeToEvents({ ...airport.supervisor, tokens });

  expect(await stream.closed).toBe(CLOSE_CODES.unauthenticated);
});
