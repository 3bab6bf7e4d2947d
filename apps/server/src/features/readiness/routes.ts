import type { Server } from '../../http/fastifyTypes.ts';

export function registerReadinessRoutes(_server: Server): void {}
