import type { Server } from '../../http/fastifyTypes.ts';

export function registerImportRoutes(_server: Server): void {}
