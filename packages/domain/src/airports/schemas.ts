import { z } from 'zod';
import { roleSchema, scopeSchema } from '../members/schemas.ts';
import { idSchema, nameSchema } from '../records/schemas.ts';
import { isValidTimezone } from '../time/airportTime.ts';

export const newAirportSchema = z.object({
  icao: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z0-9]{3,4}$/, 'Use 3 or 4 letters or digits, such as KJFK.'),
  name: nameSchema,
  timezone: z.string().refine(isValidTimezone, 'Use a time zone name, such as America/Denver.'),
});
export type NewAirport = z.infer<typeof newAirportSchema>;

export const airportSchema = z.object({
  id: idSchema,
  name: z.string(),
  icao: z.string(),
  timezone: z.string(),
  units: z.enum(['us', 'metric']),
  currency: z.string(),
});
export type Airport = z.infer<typeof airportSchema>;

/** An airport with the signed-in user's role and scopes there. */
export const memberAirportSchema = airportSchema.extend({ role: roleSchema, scopes: z.array(scopeSchema) });
export type MemberAirport = z.infer<typeof memberAirportSchema>;
