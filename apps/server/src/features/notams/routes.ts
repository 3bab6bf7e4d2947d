import type { Server } from '../../http/fastifyTypes.ts';

export function registerNotamRoutes(_server: Server): void {}
