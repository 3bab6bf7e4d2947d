import type { Server } from '../../http/fastifyTypes.ts';

export function registerReviewPolicyRoutes(_server: Server): void {}
