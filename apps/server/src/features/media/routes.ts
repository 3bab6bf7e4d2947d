import type { Server } from '../../http/fastifyTypes.ts';

export function registerMediaRoutes(_server: Server): void {}
