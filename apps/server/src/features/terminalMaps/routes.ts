import type { Server } from '../../http/fastifyTypes.ts';

export function registerTerminalMapRoutes(_server: Server): void {}
