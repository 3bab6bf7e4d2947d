import type { Membership } from '@airfield/domain/members/schemas';
import type { ServerEvent } from '@airfield/domain/realtime/events';
import type { WebSocket } from '@fastify/websocket';

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** The authenticated sockets of this process. */
export type Subscriptions = Map<WebSocket, { airportId: string; membership: Membership }>;

/** Drops a client that has stopped reading instead of buffering for it without limit. */
export function sendEvent(socket: WebSocket, event: ServerEvent): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(event));
}
