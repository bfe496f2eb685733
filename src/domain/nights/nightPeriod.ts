const NOON_HOUR = 12;

/** Returns the latest local noon that is <= `at`. History groups its entries from noon to noon. */
export function getNightPeriodStartAt(at: number): number {
  const date = new Date(at);
  const dayOffset = date.getHours() < NOON_HOUR ? -1 : 0;
  const dayOfMonth = date.getDate() + dayOffset;
  return new Date(date.getFullYear(), date.getMonth(), dayOfMonth, NOON_HOUR).getTime();
}
