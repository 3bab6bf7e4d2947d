import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { CHANGE_CHANNEL, type ChangeNotification } from '../database/changeNotifications.ts';

const RECONNECT_DELAY_MS = 500;

interface ChangeListenerOptions {
  pool: pg.Pool;
  logger: FastifyBaseLogger;
  onChange: (notification: ChangeNotification) => void;
  /** Called when notifications may be missed from now on. */
  onDisconnect: () => void;
}

export interface ChangeListener {
  isConnected: () => boolean;
  stop: () => Promise<void>;
}

/** Keeps one connection listening for changes, and reconnects when it drops. */
export async function startChangeListener({
  pool,
  logger,
  onChange,
  onDisconnect,
}: ChangeListenerOptions): Promise<ChangeListener> {
  let client: pg.Client;
  let isConnected = false;
  let isStopped = false;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function handleEnd(): void {
    isConnected = false;
    if (isStopped) return;
    onDisconnect();
    reconnectTimer = setTimeout(() => void connectClient(), RECONNECT_DELAY_MS);
  }

  function handleError(error: unknown): void {
    logger.warn({ err: error }, 'the LISTEN connection failed');
    void client.end();
  }

  async function connectClient(): Promise<void> {
    client = new pg.Client({ ...pool.options, keepAlive: true });
    client.on('notification', ({ payload = '' }) => onChange(JSON.parse(payload) as ChangeNotification));
    client.on('error', handleError);
    client.once('end', handleEnd);
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
      isConnected = true;
    } catch (error) {
      handleError(error);
    }
  }

  await connectClient();
  return {
    isConnected: () => isConnected,
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
