import type { CheckResult } from './checkResult';
import type { CheckRow, RowStatus } from './checkRow';

export function countRows(rows: readonly CheckRow[], status: RowStatus): number {
  return rows.filter((row) => row.status === status).length;
}

/** Returns the first unconfirmed failure. A night can start only when there is none. */
export function findBlockingRow(rows: readonly CheckRow[]): CheckRow | null {
  return rows.find((row) => row.status === 'fail') ?? null;
}

/** Lists due changes first, so that a phone warning which recurs every night cannot hide one. */
export function listWarningRows(rows: readonly CheckRow[]): CheckRow[] {
  const warningRows = rows.filter((row) => row.status === 'warn');
  const isChangeRow = ({ key }: CheckRow): boolean => key === 'sensor' || key === 'pump';
  return [...warningRows.filter(isChangeRow), ...warningRows.filter((row) => !isChangeRow(row))];
}

/** A row that is still being checked is stored as a warning, never as a pass. */
export function convertToCheckResults(rows: readonly CheckRow[]): CheckResult[] {
  return rows.map(({ key, status, detail }) =>
    status === 'checking'
      ? { key, status: 'warn', detail: 'Still being checked' }
      : { key, status, detail },
  );
}
