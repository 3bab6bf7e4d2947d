import type { Server } from '../../http/fastifyTypes.ts';

export function registerScheduleRoutes(_server: Server): void {}
