import type { NewWorkOrder, WorkOrderStatus } from '@airfield/domain/workOrders/schemas';
import type { DemoDiscrepancyKey } from './findDemoDiscrepancy.ts';

export interface DemoWorkOrder extends Partial<NewWorkOrder> {
  status: WorkOrderStatus;
  /** The discrepancy that it is converted from, or else the day on which it is raised. */
  source: DemoDiscrepancyKey | number;
  dueDayOffset?: number;
  completionNote?: string;
}

/** In the order in which they are raised. */
export const DEMO_WORK_ORDERS: DemoWorkOrder[] = [
  {
    source: 'brokenEdgeLight',
    title: 'Replace broken edge light fixture',
    category: 'Electrical',
    status: 'closed',
    completionNote: 'New fixture and frangible coupling fitted. Circuit tested at all five steps.',
  },
  {
    source: 'fenceGap',
    title: 'Close the gap under the west fence',
    category: 'Fencing',
    status: 'closed',
    completionNote: 'Backfilled and added 10 ft of buried skirt.',
  },
  {
    source: 'spall',
    title: 'Patch spall on Taxiway A',
    category: 'Pavement',
    status: 'closed',
    completionNote: 'Saw-cut, patched with rapid-set and swept.',
  },
  {
    source: -10,
    title: 'Repaint the whole west apron',
    category: 'Markings',
    priority: 'low',
    status: 'rejected',
  },
  {
    source: -8,
    title: 'Repair gate 4 jet bridge canopy',
    category: 'Buildings',
    scope: 'non_airfield',
    status: 'in_progress',
    dueDayOffset: 2,
  },
  {
    source: 'ruts',
    title: 'Grade ruts in the 10R safety area',
    category: 'Grounds',
    status: 'in_progress',
    dueDayOffset: -1,
  },
  {
    source: -4,
    title: 'Seal joints on Taxiway B',
    category: 'Pavement',
    status: 'open',
    dueDayOffset: 9,
    description: 'About 600 ft of joint between B2 and B3. Needs a dry day above 40 °F.',
  },
  {
    source: -4,
    title: 'Replace sweeper 2 main broom',
    category: 'Fleet',
    priority: 'low',
    status: 'open',
    dueDayOffset: 14,
  },
  {
    source: 'cracks',
    title: 'Seal cracks at the holding position',
    category: 'Pavement',
    priority: 'high',
    status: 'pending_approval',
    dueDayOffset: 2,
  },
  {
    source: -2,
    title: 'Fix leak above baggage claim 2',
    category: 'Buildings',
    scope: 'non_airfield',
    status: 'pending_approval',
    dueDayOffset: 20,
    priority: 'low',
  },
  {
    source: 'windsock',
    title: 'Replace torn windsock',
    category: 'Navigational aids',
    status: 'in_review',
    completionNote: 'New sock fitted, frame greased and light tested.',
  },
  {
    source: 'edgeLights',
    title: 'Replace three edge light lamps',
    category: 'Electrical',
    priority: 'urgent',
    status: 'pending_approval',
    dueDayOffset: 0,
  },
  {
    source: 'fadedSign',
    title: 'Replace faded hold sign panel',
    category: 'Signs',
    status: 'pending_approval',
    dueDayOffset: 8,
  },
];
