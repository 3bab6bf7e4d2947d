import { ACCESS_TOKEN_LIFETIME_MINUTES } from '@airfield/domain/accounts/rules';
import { DomainError } from '@airfield/domain/errors/DomainError';
import { CLOSE_CODES, HEARTBEAT_INTERVAL_MS } from '@airfield/domain/realtime/events';
import type { WebSocket } from '@fastify/websocket';
import { z } from 'zod';
import { verifyAccessToken } from '../features/accounts/accessTokens.ts';
import { loadMemberContext } from '../features/accounts/authorization.ts';
import type { Services } from '../services.ts';
import type { ChangeListener } from './changeListener.ts';
import { sendEvent, type Subscriptions } from './subscriptions.ts';

const AUTHENTICATION_TIMEOUT_MS = 5000;

const messageSchema = z.object({ accessToken: z.string() });

interface SocketOptions {
  services: Services;
  subscriptions: Subscriptions;
  changeListener: ChangeListener;
  airportId: string;
}

function parseAccessToken(message: string): string {
  try {
    return messageSchema.parse(JSON.parse(message)).accessToken;
  } catch {
    throw new DomainError('unauthenticated', 'the WebSocket message is not JSON with an accessToken');
  }
}

function getCloseCode(error: unknown): number {
  if (!(error instanceof DomainError)) return CLOSE_CODES.unavailable;
  return error.code === 'no_access' ? CLOSE_CODES.noAccess : CLOSE_CODES.unauthenticated;
}

/** The ping detects a dead client. The event lets clients, which cannot see pings, detect a dead server. */
function startHeartbeat(socket: WebSocket): ReturnType<typeof setTimeout> {
  let isAwaitingPong = false;
  socket.on('pong', () => (isAwaitingPong = false));
  return setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    sendEvent(socket, { type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL_MS);
}

/** A socket lives until its access token expires; the client extends it by sending a newer token. */
export function handleSocket(
  socket: WebSocket,
  { services, subscriptions, changeListener, airportId }: SocketOptions,
): void {
  const closeUnauthenticated = (): void => socket.close(CLOSE_CODES.unauthenticated);
  let expiryTimer = setTimeout(closeUnauthenticated, AUTHENTICATION_TIMEOUT_MS);
  const heartbeatTimer = startHeartbeat(socket);

  async function authenticateSocket(message: string): Promise<void> {
    const claims = await verifyAccessToken(services, parseAccessToken(message));
    const context = await loadMemberContext(services, claims, airportId);
    if (!changeListener.isConnected()) return socket.close(CLOSE_CODES.unavailable);
    if (socket.readyState !== socket.OPEN) return;

    const remainingMs = Date.parse(claims.expiresAt) - Date.parse(context.now);
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(
      closeUnauthenticated,
      Math.min(remainingMs, ACCESS_TOKEN_LIFETIME_MINUTES * 60_000),
    );
    if (!subscriptions.has(socket)) sendEvent(socket, { type: 'ready' });
    subscriptions.set(socket, { airportId: context.airportId, membership: context.membership });
  }

  socket.on('message', (data: Buffer) => {
    authenticateSocket(data.toString()).catch((error: unknown) => socket.close(getCloseCode(error)));
  });
  socket.on('close', () => {
    clearTimeout(expiryTimer);
    clearInterval(heartbeatTimer);
    subscriptions.delete(socket);
  });
}
