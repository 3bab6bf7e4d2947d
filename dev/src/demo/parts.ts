import type { NewPart } from '@airfield/domain/warehouse/schemas';
import type { PictureName } from './pictures/attachPicture.ts';

export interface DemoLot {
  lotNumber?: string;
  quantity: number;
  expiryDayOffset?: number;
  serials?: string[];
}

interface DemoPart extends Omit<NewPart, 'unit'> {
  unit?: string;
  binName: string;
  picture?: PictureName;
  lots: DemoLot[];
}

/** The warehouse floor, row by row. An empty string is an empty cell. */
export const DEMO_BIN_ROWS = [
  ['A1', 'A2', 'A3', 'A4'],
  ['B1', 'B2', '', 'B4'],
  ['C1', 'C2', '', 'C4'],
  ['D1', '', '', 'Yard'],
];

export const DEMO_PARTS: DemoPart[] = [
  {
    sku: 'LAMP-120',
    name: 'Lamp, 6.6 A 120 W',
    scope: 'airfield',
    binName: 'A3',
    minQuantity: 4,
    unitCostCents: 2850,
    lots: [{ quantity: 6 }],
  },
  {
    sku: 'LAMP-045',
    name: 'Lamp, 6.6 A 45 W',
    scope: 'airfield',
    binName: 'A3',
    minQuantity: 20,
    unitCostCents: 1475,
    lots: [{ quantity: 64 }],
  },
  {
    sku: 'FIX-862',
    name: 'Runway edge light fixture, L-862',
    scope: 'airfield',
    binName: 'A1',
    minQuantity: 4,
    unitCostCents: 31200,
    lots: [{ quantity: 9 }],
  },
  {
    sku: 'CPL-200',
    name: 'Frangible coupling, 2 in',
    scope: 'airfield',
    binName: 'A2',
    minQuantity: 12,
    unitCostCents: 1890,
    lots: [{ quantity: 14 }],
  },
  {
    sku: 'CCR-CTRL',
    name: 'Regulator control board',
    scope: 'airfield',
    binName: 'A4',
    minQuantity: 1,
    unitCostCents: 148000,
    serialized: true,
    lots: [{ quantity: 3, serials: ['CB-40117', 'CB-40152', 'CB-40198'] }],
  },
  {
    sku: 'SOCK-3612',
    name: 'Windsock, 36 in × 12 ft',
    scope: 'airfield',
    binName: 'B1',
    picture: 'windsock',
    minQuantity: 1,
    unitCostCents: 18400,
    lots: [{ quantity: 1 }],
  },
  {
    sku: 'PNL-858',
    name: 'Sign panel, red, size 3',
    scope: 'airfield',
    binName: 'B2',
    picture: 'holdSign',
    unitCostCents: 39500,
    lots: [{ quantity: 2 }],
  },
  {
    sku: 'SEAL-605',
    name: 'Joint sealant, 5 gal',
    unit: 'pail',
    scope: 'airfield',
    binName: 'C2',
    minQuantity: 8,
    unitCostCents: 21400,
    lots: [
      { lotNumber: '2611', quantity: 8, expiryDayOffset: 172 },
      { lotNumber: '2605', quantity: 3, expiryDayOffset: 142 },
      { lotNumber: '2512', quantity: 2, expiryDayOffset: -9 },
    ],
  },
  {
    sku: 'MIX-050',
    name: 'Rapid-set patching mix, 50 lb',
    unit: 'bag',
    binName: 'C1',
    picture: 'pavementPatch',
    minQuantity: 10,
    unitCostCents: 3425,
    lots: [
      { lotNumber: 'R-118', quantity: 24, expiryDayOffset: 260 },
      { lotNumber: 'R-093', quantity: 10, expiryDayOffset: 24 },
    ],
  },
  {
    sku: 'PNT-YEL',
    name: 'Marking paint, yellow, 5 gal',
    unit: 'pail',
    scope: 'airfield',
    binName: 'C4',
    minQuantity: 10,
    unitCostCents: 11900,
    lots: [{ lotNumber: 'Y-7741', quantity: 22, expiryDayOffset: 210 }],
  },
  {
    sku: 'FLT-2424',
    name: 'Air filter, 24 × 24 in',
    unit: 'case',
    scope: 'non_airfield',
    binName: 'D1',
    minQuantity: 6,
    unitCostCents: 9600,
    lots: [{ quantity: 11 }],
  },
  {
    sku: 'CAN-KIT',
    name: 'Jet bridge canopy repair kit',
    unit: 'kit',
    scope: 'non_airfield',
    binName: 'D1',
    minQuantity: 2,
    unitCostCents: 26500,
    lots: [{ quantity: 2 }],
  },
  {
    sku: 'MTR-BELT',
    name: 'Baggage belt motor, 2 hp',
    scope: 'non_airfield',
    binName: 'B4',
    minQuantity: 1,
    unitCostCents: 92000,
    serialized: true,
    lots: [{ quantity: 2, serials: ['BM-7702', 'BM-7719'] }],
  },
  {
    sku: 'BRM-046',
    name: 'Sweeper broom wafers, 46 in',
    unit: 'set',
    binName: 'Yard',
    minQuantity: 1,
    unitCostCents: 87000,
    lots: [{ quantity: 3 }],
  },
];
