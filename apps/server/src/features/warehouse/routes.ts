import type { Server } from '../../http/fastifyTypes.ts';

export function registerWarehouseRoutes(_server: Server): void {}
