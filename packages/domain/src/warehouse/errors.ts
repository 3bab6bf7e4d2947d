import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const WAREHOUSE_ERRORS = {
  lot_required: { status: 400, message: 'Choose one of this part’s lots.' },
  serial_count_mismatch: { status: 400, message: 'Give one serial number for each unit.' },
  serials_not_tracked: { status: 400, message: 'This part is not tracked by serial number.' },
  duplicate_bin_name: { status: 409, message: 'Another bin has this name.' },
  duplicate_serial: { status: 409, message: 'Serial {serial} is already in stock.' },
  duplicate_sku: { status: 409, message: 'Another part has this part number.' },
  insufficient_stock: { status: 409, message: 'Only {availableQuantity} in stock.' },
  lot_expired: { status: 409, message: 'Only {availableQuantity} usable. Expired stock cannot be issued.' },
  part_in_stock: { status: 409, message: 'Issue or write off this part’s stock first.' },
  part_scope_mismatch: { status: 409, message: 'A part here is kept for the other scope of work.' },
  return_exceeds_issue: { status: 409, message: 'Only {issuedQuantity} issued to this work order.' },
  serial_tracking_locked: {
    status: 409,
    message: 'Serial tracking cannot change once stock has been received.',
  },
  serial_unavailable: { status: 409, message: 'Serial {serial} is not available.' },
} as const satisfies ErrorDefinitions;
