import { z } from 'zod';
import { ratioSchema } from '../geometry/schemas.ts';
import { mediaSchema } from '../media/schemas.ts';
import { createRequiredTextSchema, idSchema, recordSchema, versionSchema } from '../records/schemas.ts';

const MAX_TERMINAL_MAP_NAME_LENGTH = 60;

export const terminalMapFieldsSchema = z.object({
  name: createRequiredTextSchema(MAX_TERMINAL_MAP_NAME_LENGTH, 'Enter a name.'),
});

export const terminalMapSchema = recordSchema.extend({
  ...terminalMapFieldsSchema.shape,
  media: z.array(mediaSchema).describe('The newest photo is the floor plan'),
});
export type TerminalMap = z.infer<typeof terminalMapSchema>;

export const newTerminalMapSchema = terminalMapFieldsSchema.extend({ id: idSchema.optional() });
export type NewTerminalMap = z.infer<typeof newTerminalMapSchema>;

export const terminalMapPatchSchema = terminalMapFieldsSchema.extend({ version: versionSchema });
export type TerminalMapPatch = z.infer<typeof terminalMapPatchSchema>;

/** `x` and `y` run from 0 to 1, from the floor plan's top left. */
export const terminalPinSchema = z.object({ terminalMapId: idSchema, x: ratioSchema, y: ratioSchema });
export type TerminalPin = z.infer<typeof terminalPinSchema>;
export type PlanPoint = Pick<TerminalPin, 'x' | 'y'>;
