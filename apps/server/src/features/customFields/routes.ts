import type { Server } from '../../http/fastifyTypes.ts';

export function registerCustomFieldRoutes(_server: Server): void {}
