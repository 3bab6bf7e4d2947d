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

export const UNIT_SYSTEM_LABELS: Record<Airport['units'], string> = {
  us: 'Feet and acres',
  metric: 'Meters and hectares',
};

/** Money is stored in hundredths, so only currencies with two decimals are offered. */
export const CURRENCY_LABELS: Record<string, string> = {
  USD: 'US dollar',
  CAD: 'Canadian dollar',
  MXN: 'Mexican peso',
  EUR: 'Euro',
  GBP: 'Pound sterling',
  CHF: 'Swiss franc',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
};

export const airportSettingsSchema = newAirportSchema
  .omit({ icao: true })
  .extend({ units: airportSchema.shape.units, currency: z.enum(Object.keys(CURRENCY_LABELS)) });
export type AirportSettings = z.infer<typeof airportSettingsSchema>;
