import type { Server } from '../../http/fastifyTypes.ts';

export function registerWildlifeRoutes(_server: Server): void {}
