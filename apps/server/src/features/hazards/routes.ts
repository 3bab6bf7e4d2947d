import type { Server } from '../../http/fastifyTypes.ts';

export function registerHazardRoutes(_server: Server): void {}
