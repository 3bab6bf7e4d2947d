import type { Server } from '../../http/fastifyTypes.ts';

export function registerFodRoutes(_server: Server): void {}
