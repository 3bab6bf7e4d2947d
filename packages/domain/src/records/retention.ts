import { toAirportTime } from '../time/airportTime.ts';

/** 14 CFR 139.301: self-inspections with their findings and corrections, and condition notices. */
export const INSPECTION_RETENTION_MONTHS = 12;
/** 14 CFR 139.301: a hazard's risk analysis, and its completed mitigations. */
export const ANALYSIS_RETENTION_MONTHS = 36;
export const MITIGATION_RETENTION_MONTHS = 12;
/** Advisory, from AC 150/5210-24A. */
export const FOD_RETENTION_MONTHS = 24;

/** Returns the last day of retention. Calendar months run to the end of the month at the airport. */
export function getRetentionEndDate(instant: string, monthCount: number, timezone: string): string {
  return toAirportTime(instant, timezone).plus({ months: monthCount }).endOf('month').toISODate();
}

export function isRetained(retentionEndDate: string | null, today: string): boolean {
  return retentionEndDate !== null && today <= retentionEndDate;
}
