import { binFieldsSchema } from '@airfield/domain/warehouse/binSchemas';
import { receiptSchema } from '@airfield/domain/warehouse/movementSchemas';
import { partFieldsSchema, stockLevelSchema } from '@airfield/domain/warehouse/schemas';
import type { z } from 'zod';
import { validateRow } from '../importPlan.ts';
import type { FieldDefinitions } from '../tables/matchColumns.ts';
import type { RowReader } from '../tables/RowReader.ts';

export const PART_FIELDS = {
  sku: {
    label: 'Part number',
    isRequired: true,
    names: ['Part number', 'SKU', 'P/N', 'Part ID', 'Item number', 'Item code', 'Stock number', 'Code'],
  },
  name: {
    label: 'Name',
    isRequired: true,
    names: [
      'Name',
      'Part name',
      'Item name',
      'Description',
      'Part description',
      'Item description',
      'Item',
      'Part',
    ],
  },
  quantity: {
    label: 'Quantity',
    type: 'number',
    names: ['Quantity', 'Qty', 'On hand', 'Quantity on hand', 'Qty on hand', 'QOH', 'In stock', 'Stock'],
  },
  unit: { label: 'Unit', names: ['Unit', 'UOM', 'Unit of measure'] },
  minQuantity: {
    label: 'Minimum',
    type: 'number',
    names: [
      'Minimum',
      'Min',
      'Minimum quantity',
      'Min quantity',
      'Min qty',
      'Min stock',
      'Reorder point',
      'Reorder level',
    ],
  },
  unitCostCents: { label: 'Unit cost', type: 'number', names: ['Unit cost', 'Cost', 'Unit price', 'Price'] },
  bin: { label: 'Bin', names: ['Bin', 'Bin location', 'Bin number', 'Location', 'Shelf'] },
  lotNumber: { label: 'Lot number', names: ['Lot number', 'Lot', 'Batch number', 'Batch'] },
  expiresOn: {
    label: 'Expiry date',
    type: 'date',
    names: ['Expiry date', 'Expiry', 'Expiration date', 'Expiration', 'Expires', 'Expires on', 'Use by'],
  },
} satisfies FieldDefinitions;

export type PartRow = RowReader<keyof typeof PART_FIELDS>;

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;

const partRowSchema = partFieldsSchema
  .pick({ sku: true, name: true, unit: true, minQuantity: true, unitCostCents: true })
  .extend({
    bin: binFieldsSchema.shape.name,
    quantity: stockLevelSchema,
    lotNumber: receiptSchema.shape.lotNumber,
    expiresOn: receiptSchema.shape.expiresOn,
  })
  .partial()
  .required({ sku: true, name: true });
export type PartRowValues = z.infer<typeof partRowSchema>;

export function convertPart(row: PartRow): PartRowValues {
  const sku = row.getText('sku') ?? row.refuseEmptyCell('sku');
  if (SCIENTIFIC_NOTATION_PATTERN.test(sku))
    row.refuseCell('sku', 'was shortened by a spreadsheet. Format the column as text');

  return validateRow(row, partRowSchema, {
    sku,
    name: row.getText('name') ?? row.refuseEmptyCell('name'),
    unit: row.getText('unit'),
    minQuantity: row.getNumber('minQuantity'),
    unitCostCents: row.getCents('unitCostCents'),
    bin: row.getText('bin'),
    quantity: row.getNumber('quantity'),
    lotNumber: row.getText('lotNumber'),
    expiresOn: row.getDate('expiresOn'),
  });
}
