import { CLOSE_CODES } from '@airfield/domain/realtime/events';
import type { Server } from '../http/fastifyTypes.ts';
import { airportParamsSchema } from '../http/routeOptions.ts';
import { broadcastChange } from './broadcastChange.ts';
import { startChangeListener } from './changeListener.ts';
import { handleSocket } from './handleSocket.ts';
import type { Subscriptions } from './subscriptions.ts';

export async function registerEventRoutes(server: Server): Promise<void> {
  const { services } = server;
  const subscriptions: Subscriptions = new Map();

  const changeListener = await startChangeListener({
    pool: services.pool,
    logger: server.log,
    onChange(notification) {
      broadcastChange(services.database, subscriptions, notification).catch((error: unknown) =>
        server.log.error({ err: error }, 'broadcastChange failed'),
      );
    },
    // Events are not replayed. Clients refetch when they reconnect, which covers the gap.
    onDisconnect() {
      for (const socket of subscriptions.keys()) socket.close(CLOSE_CODES.unavailable);
    },
  });
  server.addHook('onClose', () => changeListener.stop());

  // The upgrade is public because the token arrives in the first message, which handleSocket checks.
  server.get(
    '/airports/:airportId/events',
    { websocket: true, config: { permission: 'public' }, schema: { params: airportParamsSchema } },
    (socket, request) =>
      handleSocket(socket, { services, subscriptions, changeListener, airportId: request.params.airportId }),
  );
}
