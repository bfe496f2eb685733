/** Converts a 0..1 level to the whole percentage that is displayed and compared. */
export function convertToPercent(level: number): number {
  return Math.round(level * 100);
}
