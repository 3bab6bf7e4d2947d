import { addMinutes } from '../time/airportTime.ts';
import type { HandoverFields, HandoverNote } from './handoverSchemas.ts';

const DEFAULT_SHIFT_MINUTES = 8 * 60;
const MAX_DEFAULT_SHIFT_MINUTES = 16 * 60;

export type Shift = Pick<HandoverFields, 'shiftStart' | 'shiftEnd'>;

export const SHIFT_ORDER_MESSAGE = 'The shift must end after it starts.';

export function isShiftOrdered({ shiftStart, shiftEnd }: Shift): boolean {
  return Date.parse(shiftStart) < Date.parse(shiftEnd);
}

/** A shift starts where the previous one ended, if that was within MAX_DEFAULT_SHIFT_MINUTES. */
export function getDefaultShiftStart(shiftEnd: string, previousShiftEnd?: string): string {
  const earliestStart = addMinutes(shiftEnd, -MAX_DEFAULT_SHIFT_MINUTES);
  return previousShiftEnd && previousShiftEnd >= earliestStart && previousShiftEnd < shiftEnd
    ? previousShiftEnd
    : addMinutes(shiftEnd, -DEFAULT_SHIFT_MINUTES);
}

export function canAcknowledgeNote(note: HandoverNote, userId: string): boolean {
  return note.acknowledgedAt === null && note.authorId !== userId;
}

export function canEditNote(note: HandoverNote, userId: string): boolean {
  return note.acknowledgedAt === null && note.authorId === userId;
}
