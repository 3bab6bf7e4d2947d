import type { Server } from '../../http/fastifyTypes.ts';

export function registerSpeciesRoutes(_server: Server): void {}
