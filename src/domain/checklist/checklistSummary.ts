import type { CheckResult } from './checkResult';
import type { CheckRow, RowStatus } from './checkRow';

export function countRows(rows: readonly CheckRow[], status: RowStatus): number {
  return rows.filter((row) => row.status === status).length;
}

/** Returns the first unconfirmed failure. A night can start only when there is none. */
export function findBlockingRow(rows: readonly CheckRow[]): CheckRow | null {
  return rows.find((row) => row.status === 'fail') ?? null;
}

/** A row that is still being checked is stored as a warning, never as a pass. */
export function convertToCheckResults(rows: readonly CheckRow[]): CheckResult[] {
  return rows.map(({ key, status, detail }) =>
    status === 'checking'
      ? { key, status: 'warn', detail: 'Still being checked' }
      : { key, status, detail },
  );
}
