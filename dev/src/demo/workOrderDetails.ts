import type { PlanPoint } from '@airfield/domain/terminalMaps/schemas';
import type { FloorName } from './floorPlans.ts';

export interface DemoWorkOrderDetails {
  assets?: { layer: string; title: string }[];
  pin?: PlanPoint & { floorName: FloorName };
  parts?: { sku: string; quantityNeeded: number; quantityIssued?: number; note?: string }[];
  invoice?: { number: number; vendor: string; amountCents: number };
}

/** By the title of the work order. */
export const DEMO_WORK_ORDER_DETAILS: Record<string, DemoWorkOrderDetails> = {
  'Replace broken edge light fixture': {
    parts: [{ sku: 'FIX-862', quantityNeeded: 1, quantityIssued: 1 }],
  },
  'Close the gap under the west fence': {
    invoice: { number: 7714, vendor: 'Plains Fence and Gate', amountCents: 126_000 },
  },
  'Patch spall on Taxiway A': { parts: [{ sku: 'MIX-050', quantityNeeded: 2, quantityIssued: 2 }] },
  'Repair gate 4 jet bridge canopy': {
    pin: { floorName: 'Departures', x: 0.45, y: 0.12 },
    parts: [{ sku: 'CAN-KIT', quantityNeeded: 1, quantityIssued: 1 }],
  },
  'Seal joints on Taxiway B': { parts: [{ sku: 'SEAL-605', quantityNeeded: 5 }] },
  'Replace sweeper 2 main broom': { parts: [{ sku: 'BRM-046', quantityNeeded: 1 }] },
  'Fix leak above baggage claim 2': { pin: { floorName: 'Arrivals', x: 0.37, y: 0.38 } },
  'Replace torn windsock': {
    assets: [{ layer: 'Windsocks', title: 'Windsock 3' }],
    parts: [{ sku: 'SOCK-3612', quantityNeeded: 1, quantityIssued: 1, note: 'Last orange one' }],
    invoice: { number: 2291, vendor: 'Front Range Lift Rental', amountCents: 42_000 },
  },
  'Replace three edge light lamps': {
    assets: ['R-009', 'R-014', 'R-020'].map((name) => ({
      layer: 'Runway edge lights',
      title: `Edge light ${name} (10L-28R)`,
    })),
    parts: [{ sku: 'LAMP-120', quantityNeeded: 3 }],
  },
};
