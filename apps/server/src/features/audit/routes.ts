import type { Server } from '../../http/fastifyTypes.ts';

export function registerAuditRoutes(_server: Server): void {}
