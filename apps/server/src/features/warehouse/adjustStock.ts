import type {
  ReceiptInput,
  StockCountInput,
  WriteOffInput,
} from '@airfield/domain/warehouse/movementSchemas';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { planCount, planReceipt, planWriteOff } from '@airfield/domain/warehouse/stockChanges';
import type { WriteContext } from '../../database/context.ts';
import { lockPart } from './queries.ts';
import { recordMovement } from './recordMovement.ts';

export async function receivePart(context: WriteContext, input: ReceiptInput): Promise<Part> {
  const part = await lockPart(context, input.partId);
  return recordMovement(context, part, planReceipt(part, input), { ...input, kind: 'receipt' });
}

export async function countPart(context: WriteContext, input: StockCountInput): Promise<Part> {
  const part = await lockPart(context, input.partId);
  return recordMovement(context, part, planCount(part, input), { ...input, kind: 'count' });
}

export async function writeOffPart(context: WriteContext, input: WriteOffInput): Promise<Part> {
  const part = await lockPart(context, input.partId);
  return recordMovement(context, part, planWriteOff(part, input), { ...input, kind: 'write_off' });
}
