import type { Server } from '../http/fastifyTypes.ts';
import { registerAccountRoutes } from './accounts/routes.ts';
import { registerAirportRoutes } from './airports/routes.ts';
import { registerAlertRoutes } from './alerts/routes.ts';
import { registerAssetRoutes } from './assets/routes.ts';
import { registerCategoryRoutes } from './categories/routes.ts';
import { registerCommentRoutes } from './comments/routes.ts';
import { registerDiscrepancyRoutes } from './discrepancies/routes.ts';
import { registerHomeRoutes } from './home/routes.ts';
import { registerInspectionRoutes } from './inspections/routes.ts';
import { registerMemberRoutes } from './members/routes.ts';
import { registerSystemRoutes } from './system/routes.ts';
import { registerTaskRoutes } from './tasks/routes.ts';
import { registerTemplateRoutes } from './templates/routes.ts';
import { registerWorkOrderRoutes } from './workOrders/routes.ts';

const ROOT_ROUTES = [registerAccountRoutes, registerAirportRoutes, registerSystemRoutes];

const AIRPORT_ROUTES = [
  registerAlertRoutes,
  registerAssetRoutes,
  registerCategoryRoutes,
  registerCommentRoutes,
  registerDiscrepancyRoutes,
  registerHomeRoutes,
  registerInspectionRoutes,
  registerMemberRoutes,
  registerTaskRoutes,
  registerTemplateRoutes,
  registerWorkOrderRoutes,
];

/** Each feature is its own Fastify plugin, so its hooks and content type parsers apply to it alone. */
function registerPlugin(server: Server, registerRoutes: (server: Server) => void, prefix: string): void {
  server.register(
    (plugin, _options, done) => {
      registerRoutes(plugin);
      done();
    },
    { prefix },
  );
}

export function registerFeatureRoutes(server: Server): void {
  for (const registerRoutes of ROOT_ROUTES) registerPlugin(server, registerRoutes, '');
  for (const registerRoutes of AIRPORT_ROUTES) registerPlugin(server, registerRoutes, '/airports/:airportId');
}
