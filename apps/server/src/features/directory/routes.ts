import type { Server } from '../../http/fastifyTypes.ts';

export function registerDirectoryRoutes(_server: Server): void {}
