const RIYADH_UTC_OFFSET_MS = 3 * 60 * 60 * 1000;

/**
 * A Date whose local fields show the time in Riyadh at `instant`, for use with date-fns.
 * A `yyyy-MM-dd` day keeps its date. Riyadh has no daylight saving time.
 */
export function convertToRiyadhTime(instant: string | Date): Date {
  const shifted = new Date(new Date(instant).getTime() + RIYADH_UTC_OFFSET_MS);
  return new Date(shifted.toISOString().replace('Z', ''));
}

/** The ISO 8601 instant of `time` (`HH:mm`) on `day` (`yyyy-MM-dd`) in Riyadh. */
export function buildRiyadhInstant(day: string, time: string): string {
  return new Date(Date.parse(`${day}T${time}:00Z`) - RIYADH_UTC_OFFSET_MS).toISOString();
}
