import type { Server } from '../http/fastifyTypes.ts';
import { registerAccountRoutes } from './accounts/routes.ts';
import { registerAirportRoutes } from './airports/routes.ts';
import { registerAlertRoutes } from './alerts/routes.ts';
import { registerAssetRoutes } from './assets/routes.ts';
import { registerAuditRoutes } from './audit/routes.ts';
import { registerCategoryRoutes } from './categories/routes.ts';
import { registerCommentRoutes } from './comments/routes.ts';
import { registerCustomFieldRoutes } from './customFields/routes.ts';
import { registerDirectoryRoutes } from './directory/routes.ts';
import { registerDiscrepancyRoutes } from './discrepancies/routes.ts';
import { registerFodRoutes } from './fod/routes.ts';
import { registerHazardRoutes } from './hazards/routes.ts';
import { registerHomeRoutes } from './home/routes.ts';
import { registerImportRoutes } from './imports/routes.ts';
import { registerInspectionRoutes } from './inspections/routes.ts';
import { registerLightingRoutes } from './lighting/routes.ts';
import { registerMaintenanceRoutes } from './maintenance/routes.ts';
import { registerMapRoutes } from './map/routes.ts';
import { registerMediaRoutes } from './media/routes.ts';
import { registerMemberRoutes } from './members/routes.ts';
import { registerNotamRoutes } from './notams/routes.ts';
import { registerReadinessRoutes } from './readiness/routes.ts';
import { registerRecordsExportRoutes } from './recordsExport/routes.ts';
import { registerReviewPolicyRoutes } from './reviewPolicies/routes.ts';
import { registerRunwayStatusRoutes } from './runwayStatus/routes.ts';
import { registerScheduleRoutes } from './schedules/routes.ts';
import { registerSpeciesRoutes } from './species/routes.ts';
import { registerSystemRoutes } from './system/routes.ts';
import { registerTaskRoutes } from './tasks/routes.ts';
import { registerTemplateRoutes } from './templates/routes.ts';
import { registerTerminalMapRoutes } from './terminalMaps/routes.ts';
import { registerWarehouseRoutes } from './warehouse/routes.ts';
import { registerWildlifeRoutes } from './wildlife/routes.ts';
import { registerWorkOrderRoutes } from './workOrders/routes.ts';

const ROOT_ROUTES = [
  registerSpeciesRoutes,
  registerMediaRoutes,
  registerAccountRoutes,
  registerAirportRoutes,
  registerSystemRoutes,
];

const AIRPORT_ROUTES = [
  registerReviewPolicyRoutes,
  registerRecordsExportRoutes,
  registerAuditRoutes,
  registerReadinessRoutes,
  registerLightingRoutes,
  registerNotamRoutes,
  registerRunwayStatusRoutes,
  registerImportRoutes,
  registerDirectoryRoutes,
  registerFodRoutes,
  registerHazardRoutes,
  registerWildlifeRoutes,
  registerTerminalMapRoutes,
  registerCustomFieldRoutes,
  registerScheduleRoutes,
  registerMaintenanceRoutes,
  registerWarehouseRoutes,
  registerMapRoutes,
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
