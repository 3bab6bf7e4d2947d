import type { FastifyBaseLogger } from 'fastify';
import type { AirportContext } from '../database/context.ts';
import type { Services } from '../services.ts';

/** An idempotent function of `context.now`. It runs each minute for each airport, in its own transaction. */
export type AirportRule = (context: AirportContext) => Promise<void>;

/** An idempotent function that runs each minute and concerns no single airport. */
export type ServerRule = (services: Services) => Promise<void>;

/** Drains a queue table. Every process polls it each second, so it must claim its rows. */
export type QueueJob = (services: Services, logger: FastifyBaseLogger, signal?: AbortSignal) => Promise<void>;
