import type { Server } from '../../http/fastifyTypes.ts';

export function registerMapRoutes(_server: Server): void {}
