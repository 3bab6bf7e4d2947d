import { timelineSchema } from '@airfield/domain/audit/schemas';
import { ENTITIES, type Entity } from '@airfield/domain/records/entities';
import type { Server } from '../../http/fastifyTypes.ts';
import { describeRead } from '../../http/routeOptions.ts';
import { getInspection } from '../inspections/queries.ts';
import { loadMemberNames } from '../members/loadMemberNames.ts';
import { assertRecordAccess } from '../records/recordAccess.ts';
import { listAuditedEvents } from './listAuditedEvents.ts';

/** A work order's timeline also reads the stock ledger, so it has a route of its own. */
const RETAINED_ENTITIES: Entity[] = ['inspection', 'discrepancy', 'notam', 'hazard', 'fod_report'];

export function registerAuditRoutes(server: Server): void {
  for (const entity of RETAINED_ENTITIES) {
    server.get(
      `/${ENTITIES[entity].path}/:id/timeline`,
      describeRead('airport:read', timelineSchema),
      async ({ memberContext, params: { id } }) => {
        await assertRecordAccess(memberContext, entity, id);
        const record = entity === 'inspection' ? await getInspection(memberContext, id) : { id };
        return {
          items: await listAuditedEvents(memberContext, record, await loadMemberNames(memberContext)),
        };
      },
    );
  }
}
