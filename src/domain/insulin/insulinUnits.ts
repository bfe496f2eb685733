const MILLIUNITS_PER_UNIT = 1000;

function convertToMilliunits(insulinU: number): number {
  return Math.round(insulinU * MILLIUNITS_PER_UNIT);
}

/** Subtracts in integer milliunits, so that repeated subtraction has no floating-point drift. */
export function subtractInsulin(minuendU: number, subtrahendU: number): number {
  return (convertToMilliunits(minuendU) - convertToMilliunits(subtrahendU)) / MILLIUNITS_PER_UNIT;
}

/** Formats `insulinU` exactly to the milliunit, without the unit: "20", "19.95", "−15". */
export function formatInsulinAmount(insulinU: number): string {
  const milliunits = convertToMilliunits(insulinU);
  return `${milliunits < 0 ? '−' : ''}${Math.abs(milliunits) / MILLIUNITS_PER_UNIT}`;
}

/** Formats `insulinU` as "19.95 U". */
export function formatInsulinUnits(insulinU: number): string {
  return `${formatInsulinAmount(insulinU)} U`;
}
