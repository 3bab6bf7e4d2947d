import type { Server } from '../../http/fastifyTypes.ts';

export function registerLightingRoutes(_server: Server): void {}
