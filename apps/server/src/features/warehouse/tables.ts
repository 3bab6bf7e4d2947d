import type { BaseRecord } from '@airfield/domain/records/schemas';
import type { Bin } from '@airfield/domain/warehouse/binSchemas';
import type { StockMovement } from '@airfield/domain/warehouse/movementSchemas';
import type { Lot, PartFields } from '@airfield/domain/warehouse/schemas';
import type { Generated } from 'kysely';
import type { RecordTable } from '../../database/columns.ts';

export type PartRow = BaseRecord & PartFields;
export type SerialStatus = 'in_stock' | 'issued' | 'written_off';

interface PartChildColumns {
  airportId: string;
  partId: string;
}

export interface WarehouseTables {
  bins: RecordTable<Bin, 'x' | 'y'>;
  parts: RecordTable<PartRow, 'minQuantity' | 'unitCostCents' | 'serialized'>;
  lots: PartChildColumns & Omit<Lot, 'serials'>;
  serialUnits: PartChildColumns &
    Pick<Lot, 'lotNumber' | 'expiresOn'> & { serial: string; status: SerialStatus };
  stockMovements: PartChildColumns &
    Omit<StockMovement, 'id' | 'workOrderNumber'> & {
      id: Generated<string>;
      sequenceNumber: Generated<number>;
    };
  stockShortages: PartChildColumns & { initialUsableQuantity: number };
  workOrderParts: PartChildColumns & {
    workOrderId: string;
    quantityNeeded: Generated<number>;
    note: Generated<string>;
    issuedLots: Generated<Lot[]>;
    quantityIssued: Generated<number>;
    costCents: Generated<number>;
  };
}
