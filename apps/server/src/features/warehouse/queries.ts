import { assertScopeAccess } from '@airfield/domain/members/permissions';
import type { Page, PageQuery } from '@airfield/domain/records/pagination';
import { getAirportDate } from '@airfield/domain/time/airportTime';
import { getLotKey, sumQuantities } from '@airfield/domain/warehouse/lots';
import type { StockMovement } from '@airfield/domain/warehouse/movementSchemas';
import { getUsableQuantity } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { sortBy } from 'es-toolkit/array';
import type { AirportContext, MemberContext, WriteContext } from '../../database/context.ts';
import { isAnyOf, isRecord } from '../../database/expressions.ts';
import { fetchPage } from '../../database/fetchPage.ts';
import { lockRow } from '../../database/lockRow.ts';
import { groupRows, requireRow } from '../../database/rows.ts';
import { loadMedia } from '../media/queries.ts';
import { assertRecordAccess } from '../records/recordAccess.ts';
import type { PartRow } from './tables.ts';

export async function buildParts(context: AirportContext, rows: PartRow[]): Promise<Part[]> {
  const { database, airportId } = context;
  const today = getAirportDate(context.now, context.timezone);
  const ids = rows.map((row) => row.id);
  const isOfParts = isAnyOf('partId', ids);
  const lotRows = await database
    .selectFrom('lots')
    .selectAll()
    .where('airportId', '=', airportId)
    .where(isOfParts)
    .execute();
  const unitRows = await database
    .selectFrom('serialUnits')
    .selectAll()
    .where('airportId', '=', airportId)
    .where(isOfParts)
    .orderBy('serial')
    .execute();
  const getMedia = await loadMedia(context, ids);
  const getLots = groupRows(sortBy(lotRows, [getLotKey]), (lot) => lot.partId);
  const getUnits = groupRows(unitRows, (unit) => unit.partId);

  return rows.map((row) => {
    const { in_stock: stockedUnits = [], issued: issuedUnits = [] } = Object.groupBy(
      getUnits(row.id),
      (unit) => unit.status,
    );
    const getLotUnits = groupRows(stockedUnits, getLotKey);
    const lots = getLots(row.id).map(({ lotNumber, expiresOn, quantity }) => ({
      lotNumber,
      expiresOn,
      quantity,
      serials: getLotUnits(getLotKey({ lotNumber, expiresOn })).map((unit) => unit.serial),
    }));
    return {
      ...row,
      lots,
      onHandQuantity: sumQuantities(lots),
      usableQuantity: getUsableQuantity({ lots }, today),
      issuedSerials: issuedUnits.map((unit) => unit.serial),
      media: getMedia(row.id),
    };
  });
}

export async function listParts(context: MemberContext, query: PageQuery): Promise<Page<Part>> {
  const parts = context.database
    .selectFrom('parts')
    .selectAll()
    .where('airportId', '=', context.airportId)
    .where((builder) =>
      builder.or([builder('scope', 'is', null), isAnyOf('scope', context.membership.scopes)]),
    );

  const page = await fetchPage(parts, query, { columns: ['name', 'id'], direction: 'asc' });
  return { ...page, items: await buildParts(context, page.items) };
}

/** Reads a part of any scope. */
export async function loadPart(context: AirportContext, id: string): Promise<Part> {
  const rows = await context.database.selectFrom('parts').selectAll().where(isRecord(context, id)).execute();
  return requireRow((await buildParts(context, rows))[0], 'part', id);
}

export async function getPart(context: MemberContext, id: string): Promise<Part> {
  const part = await loadPart(context, id);
  assertScopeAccess(context.membership, part.scope);
  return part;
}

/** The lock on the part's row guards its lots and serial units too. */
export async function lockPart(context: WriteContext, id: string): Promise<Part> {
  await lockRow(context, 'parts', id);
  return getPart(context, id);
}

/** Newest first. A movement names its work order only to members of that work order's scope. */
export async function listMovements(
  context: MemberContext,
  partId: string,
  query: PageQuery,
): Promise<Page<StockMovement>> {
  await assertRecordAccess(context, 'part', partId);

  const movements = context.database
    .selectFrom('stockMovements')
    .leftJoin('workOrders', (join) =>
      join
        .onRef('workOrders.airportId', '=', 'stockMovements.airportId')
        .onRef('workOrders.id', '=', 'stockMovements.workOrderId')
        .on(isAnyOf('workOrders.scope', context.membership.scopes)),
    )
    .select(['stockMovements.id', 'sequenceNumber', 'kind', 'quantity', 'balance', 'allocations'])
    .select(['unitCostCents', 'reason', 'performedBy', 'performedAt'])
    .select(['workOrders.id as workOrderId', 'workOrders.number as workOrderNumber'])
    .where('stockMovements.airportId', '=', context.airportId)
    .where('partId', '=', partId);
  return fetchPage(movements, query, { columns: ['sequenceNumber'], direction: 'desc' });
}

export async function hasMovements(
  { database, airportId }: AirportContext,
  partId: string,
): Promise<boolean> {
  const movement = await database
    .selectFrom('stockMovements')
    .select('id')
    .where('airportId', '=', airportId)
    .where('partId', '=', partId)
    .limit(1)
    .executeTakeFirst();
  return movement !== undefined;
}
