import type { Airport } from '@airfield/domain/airports/schemas';
import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import type { FodReport } from '@airfield/domain/fod/schemas';
import type { Hazard } from '@airfield/domain/hazards/schemas';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import type { Notam } from '@airfield/domain/notams/schemas';
import type { ExportPeriod } from '@airfield/domain/recordsExport/schemas';
import { toAirportTime } from '@airfield/domain/time/airportTime';
import type { WildlifeEvent } from '@airfield/domain/wildlife/schemas';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isAnyOf } from '../../database/expressions.ts';
import type { Database } from '../../database/tables.ts';
import { getAirport } from '../airports/queries.ts';
import { selectCategoryName } from '../categories/expressions.ts';
import { buildDiscrepancies } from '../discrepancies/queries.ts';
import { buildFodReports } from '../fod/queries.ts';
import { buildHazards } from '../hazards/queries.ts';
import { buildInspections } from '../inspections/queries.ts';
import { loadMemberNames, type NameLookup } from '../members/loadMemberNames.ts';
import { buildNotams } from '../notams/queries.ts';
import { listMissingInspectionDates } from '../readiness/listMissingInspectionDates.ts';
import { buildEvents } from '../wildlife/queries.ts';
import { buildWorkOrders } from '../workOrders/buildWorkOrders.ts';
import type { RecordsExportRow } from './tables.ts';

export type VoidedRecord = { reason: string; voidedAt: string; voidedBy: string | null } & (
  | { entity: 'inspection'; snapshot: Inspection }
  | { entity: 'discrepancy'; snapshot: Discrepancy }
  | { entity: 'work_order'; snapshot: WorkOrder }
  | { entity: 'notam'; snapshot: Notam }
  | { entity: 'fod_report'; snapshot: FodReport }
  | { entity: 'hazard'; snapshot: Hazard }
);

/** Each list is in chronological order. */
export interface ExportRecords {
  airport: Airport;
  period: ExportPeriod;
  now: string;
  requesterName: string | null;
  getName: NameLookup;
  missingDates: string[];
  inspections: Inspection[];
  discrepancies: Discrepancy[];
  workOrders: WorkOrder[];
  notams: Notam[];
  wildlifeEvents: WildlifeEvent[];
  fodReports: FodReport[];
  hazards: Hazard[];
  voidedRecords: VoidedRecord[];
}

/** When the subject of a voided record took place, whichever entity it is. */
const VOIDED_RECORD_INSTANT = sql`coalesce(
  snapshot ->> 'submittedAt', snapshot ->> 'reportedAt', snapshot ->> 'startsAt', snapshot ->> 'foundAt',
  snapshot ->> 'dueAt', snapshot ->> 'createdAt'
)::timestamptz`;

/** Loads what took place in the period, and what was open at any time during it. */
export async function loadExportRecords(
  database: Database,
  { airportId, startDate, endDate, scopes, createdBy }: RecordsExportRow,
  now: string,
): Promise<ExportRecords> {
  const airport = await getAirport(database, airportId);
  const context = { database, airportId, timezone: airport.timezone, now };
  const periodStart = toAirportTime(startDate, airport.timezone).toJSDate();
  const periodEnd = toAirportTime(endDate, airport.timezone).plus({ days: 1 }).toJSDate();
  /** A null `end` stands for a record that is still open. */
  const overlapsPeriod = (start: RawBuilder<unknown>, end = start): RawBuilder<SqlBool> =>
    sql`(${start} < ${periodEnd} and coalesce(${end}, 'infinity') >= ${periodStart})`;
  const isAtAirport = sql<SqlBool>`airport_id = ${airportId}`;

  const inspectedAt = sql`coalesce(submitted_at, due_at)`;
  const inspections = await database
    .selectFrom('inspections')
    .selectAll()
    .where(isAtAirport)
    .where('status', '!=', 'scheduled')
    .where(overlapsPeriod(inspectedAt))
    .orderBy(inspectedAt)
    .execute();
  const isOfInspection = isAnyOf(
    'inspectionId',
    inspections.map(({ id }) => id),
  );
  const wasUnresolved = overlapsPeriod(sql`reported_at`, sql`coalesce(corrected_at, dismissed_at)`);
  const discrepancies = await database
    .selectFrom('discrepancies')
    .selectAll()
    .where(isAtAirport)
    .where(sql<SqlBool>`(${isOfInspection} or ${wasUnresolved})`)
    .orderBy('reportedAt')
    .execute();
  const isOfDiscrepancy = isAnyOf(
    'id',
    discrepancies.flatMap(({ workOrderId }) => workOrderId ?? []),
  );
  const workOrders = await database
    .selectFrom('workOrders')
    .selectAll()
    .select(selectCategoryName(context))
    .where(isAtAirport)
    .where(isAnyOf('scope', scopes))
    .where('status', '!=', 'rejected')
    .where(
      sql<SqlBool>`(${isOfDiscrepancy} or part139 and ${overlapsPeriod(sql`created_at`, sql`closed_at`)})`,
    )
    .orderBy('number')
    .execute();
  const notams = await database
    .selectFrom('notams')
    .selectAll()
    .where(isAtAirport)
    .where(overlapsPeriod(sql`least(starts_at, cancelled_at)`, sql`least(ends_at, cancelled_at)`))
    .orderBy('startsAt')
    .execute();
  const wildlifeEvents = await database
    .selectFrom('wildlifeEvents')
    .selectAll()
    .where(isAtAirport)
    .where(overlapsPeriod(sql`occurred_at`))
    .orderBy('occurredAt')
    .execute();
  const fodReports = await database
    .selectFrom('fodReports')
    .selectAll()
    .where(isAtAirport)
    .where(overlapsPeriod(sql`found_at`))
    .orderBy('foundAt')
    .execute();
  const hazards = await database
    .selectFrom('hazards')
    .selectAll()
    .where(isAtAirport)
    .where(overlapsPeriod(sql`created_at`, sql`closed_at`))
    .orderBy('createdAt')
    .execute();
  const voidedRecords = await database
    .selectFrom('voidedRecords')
    .selectAll()
    .where(isAtAirport)
    .where(sql<SqlBool>`(entity <> 'work_order' or snapshot ->> 'scope' = any(${scopes}))`)
    .where(sql<SqlBool>`(${overlapsPeriod(VOIDED_RECORD_INSTANT)} or ${overlapsPeriod(sql`voided_at`)})`)
    .orderBy(VOIDED_RECORD_INSTANT)
    .$castTo<VoidedRecord>()
    .execute();

  const getName = await loadMemberNames(context);
  return {
    airport,
    period: { startDate, endDate },
    now,
    requesterName: getName(createdBy),
    getName,
    missingDates: await listMissingInspectionDates(context, startDate, endDate),
    inspections: await buildInspections(context, inspections),
    discrepancies: await buildDiscrepancies(context, discrepancies),
    workOrders: await buildWorkOrders(context, workOrders),
    notams: await buildNotams(context, notams),
    wildlifeEvents: await buildEvents(context, wildlifeEvents),
    fodReports: await buildFodReports(context, fodReports),
    hazards: await buildHazards(context, hazards),
    voidedRecords,
  };
}
