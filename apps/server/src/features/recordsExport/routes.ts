import type { Server } from '../../http/fastifyTypes.ts';

export function registerRecordsExportRoutes(_server: Server): void {}
