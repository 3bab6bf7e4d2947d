import type { Server } from '../../http/fastifyTypes.ts';

export function registerMaintenanceRoutes(_server: Server): void {}
