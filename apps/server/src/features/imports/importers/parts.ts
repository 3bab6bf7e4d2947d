import type { RowResult } from '@airfield/domain/imports/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { getCell, getCellIndex, type BinCell } from '@airfield/domain/warehouse/binLayout';
import { BIN_COLUMN_COUNT, MAX_BIN_ROW_COUNT } from '@airfield/domain/warehouse/binSchemas';
import { DEFAULT_UNIT } from '@airfield/domain/warehouse/format';
import type { Lot } from '@airfield/domain/warehouse/schemas';
import { difference, partition } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { insertRows, updateRows } from '../../../database/bulkRows.ts';
import type { AirportContext } from '../../../database/context.ts';
import { beginBulkWrite } from '../../../database/runTransaction.ts';
import { listTrackedPartIds, lockParts, recordOpeningStock } from '../../warehouse/openingStock.ts';
import { updateShortages } from '../../warehouse/shortages.ts';
import { convertRows, type ConvertedRow, type ImportPlan, type TableImporter } from '../importPlan.ts';
import { describeMatch, matchRecords, selectValues, type MatchedRow } from '../matchRecords.ts';
import { createNameRegistry, describeNewRecords } from '../nameRegistry.ts';
import { convertPart, PART_FIELDS, type PartRow, type PartRowValues } from './partColumns.ts';

/** Labels the id that a part stores in place of the bin's name. */
const STORED_FIELDS = { ...PART_FIELDS, binId: PART_FIELDS.bin };

interface GroupedRows {
  /** The first row of each part number, which gives the part's details. */
  partRows: ConvertedRow<PartRowValues>[];
  /** By the row number of the part's first row. A part without stock has no entry. */
  lotsByRowNumber: Map<number, Lot[]>;
  duplicates: RowResult[];
}

/** A part number may repeat, once for each lot. */
function groupLotRows(rows: ConvertedRow<PartRowValues>[]): GroupedRows {
  const partRowsBySku = new Map<string, ConvertedRow<PartRowValues>>();
  const rowNumbersByLot = new Map<string, number>();
  const lotsByRowNumber = new Map<number, Lot[]>();
  const duplicates: RowResult[] = [];

  for (const row of rows) {
    const { rowNumber } = row;
    const { name, quantity = 0, lotNumber = null, expiresOn = null } = row.values;
    const sku = row.values.sku.toLowerCase();
    const lotKey = JSON.stringify([sku, lotNumber, expiresOn]);
    if (rowNumbersByLot.has(lotKey)) {
      const reason = `Row ${rowNumbersByLot.get(lotKey)} has the same part number and lot.`;
      duplicates.push({ rowNumber, name, outcome: 'refused', reason });
      continue;
    }
    rowNumbersByLot.set(lotKey, rowNumber);

    const partRow = partRowsBySku.get(sku) ?? row;
    partRowsBySku.set(sku, partRow);
    if (quantity > 0) {
      const lots = lotsByRowNumber.get(partRow.rowNumber) ?? [];
      lots.push({ lotNumber, expiresOn, quantity, serials: [] });
      lotsByRowNumber.set(partRow.rowNumber, lots);
    }
  }
  return { partRows: [...partRowsBySku.values()], lotsByRowNumber, duplicates };
}

function listFreeCells(bins: BinCell[]): BinCell[] {
  return difference(range(BIN_COLUMN_COUNT * MAX_BIN_ROW_COUNT), bins.map(getCellIndex)).map(getCell);
}

/** Opening stock is a change to a part that exists already. */
function addStockChange<Values>(row: MatchedRow<Values>): MatchedRow<Values> {
  if (row.outcome === 'created') return row;
  return { ...row, outcome: 'updated', changedFields: [...row.changedFields, 'quantity'] };
}

async function planParts(context: AirportContext, rows: PartRow[]): Promise<ImportPlan> {
  const { database, airportId } = context;
  const parts = await database
    .selectFrom('parts')
    .select(['id', 'sku', 'name', 'unit', 'binId', 'minQuantity', 'unitCostCents'])
    .where('airportId', '=', airportId)
    .execute();
  const storedBins = await database
    .selectFrom('bins')
    .selectAll()
    .where('airportId', '=', airportId)
    .execute();
  const trackedPartIds = await listTrackedPartIds(context);
  const bins = createNameRegistry(storedBins);

  const { convertedRows, refusals } = convertRows(rows, 'name', convertPart);
  const { partRows, lotsByRowNumber, duplicates } = groupLotRows(convertedRows);
  const catalogRows = partRows.map(
    ({ rowNumber, values: { bin, quantity, lotNumber, expiresOn, ...values } }) => ({
      rowNumber,
      values: { ...values, binId: bin && bins.resolveId(bin) },
    }),
  );
  const matchedRows = matchRecords(catalogRows, parts, [({ sku }) => [sku]]);
  const [stockedRows, otherRows] = partition(
    matchedRows,
    ({ id, rowNumber }) => lotsByRowNumber.has(rowNumber) && !trackedPartIds.has(id),
  );
  const lotRowCount = convertedRows.length - partRows.length - duplicates.length;
  const ignoredStockCount = lotsByRowNumber.size - stockedRows.length;

  const notes = describeNewRecords(bins, 'bin');
  if (lotRowCount > 0)
    notes.push(
      `${formatCount(lotRowCount, 'row holds', 'rows hold')} another lot of a part in an earlier row.`,
    );
  if (ignoredStockCount > 0) {
    notes.push(
      `Keeps the stock of ${formatCount(ignoredStockCount, 'part')} that the warehouse already tracks. Use a count to correct it.`,
    );
  }
  return {
    results: [
      ...refusals,
      ...duplicates,
      ...[...stockedRows.map(addStockChange), ...otherRows].map((row) =>
        describeMatch(row, `${row.values.name} · ${row.values.sku}`, STORED_FIELDS),
      ),
    ],
    notes,
    async writeRecords() {
      const freeCells = listFreeCells(storedBins);
      // Bins beyond the last cell share the first, and the bin map lays them out after the others.
      const newBins = bins.newRecords.map((bin, index) => ({ ...bin, ...(freeCells[index] ?? getCell(0)) }));
      const newParts = selectValues(matchedRows, 'created').map(
        ({ unit = DEFAULT_UNIT, minQuantity = 0, unitCostCents = 0, ...part }) => ({
          ...part,
          unit,
          minQuantity,
          unitCostCents,
        }),
      );
      const openingStock = stockedRows.map(({ id, rowNumber }) => ({
        partId: id,
        lots: lotsByRowNumber.get(rowNumber) ?? [],
      }));
      const partIds = matchedRows.map((row) => row.id);

      for (const entity of ['bin', 'part'] as const) await beginBulkWrite(context, entity);
      await lockParts(context, partIds);
      await insertRows(context, 'bins', newBins);
      await insertRows(context, 'parts', newParts);
      await updateRows(context, 'parts', selectValues(matchedRows, 'updated'));
      await recordOpeningStock(context, openingStock);
      await updateShortages(context, partIds);
    },
  };
}

export const PART_IMPORTER: TableImporter = { fields: PART_FIELDS, planRows: planParts };
