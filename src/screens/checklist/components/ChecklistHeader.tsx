import type { ReactElement } from 'react';

import { ScreenHeader } from '../../../components/ScreenHeader';
import type { Status } from '../../../components/statusAppearance';
import { StatusPill } from '../../../components/StatusPill';
import { countRows } from '../../../domain/checklist/checklistSummary';
import type { CheckRow } from '../../../domain/checklist/checkRow';
import { formatCalendarDate, formatWeekday } from '../../../domain/time/localTime';
import { usePersonName } from '../../../hooks/useSettings';
import { useIsHouseholdMissing } from '../hooks/useIsHouseholdMissing';

function summarizeRows(
  rows: readonly CheckRow[],
  noticeCount: number,
): { status: Status; label: string } {
  const failureCount = countRows(rows, 'fail');
  if (failureCount > 0) return { status: 'fail', label: `${failureCount} to fix` };
  if (countRows(rows, 'checking') > 0) return { status: 'info', label: 'Checking' };
  const noteCount = countRows(rows, 'warn') + countRows(rows, 'confirmed') + noticeCount;
  if (noteCount > 0) return { status: 'warn', label: `${noteCount} to note` };
  return { status: 'pass', label: 'All clear' };
}

interface ChecklistHeaderProps {
  rows: readonly CheckRow[];
  now: number;
}

export function ChecklistHeader({ rows, now }: ChecklistHeaderProps): ReactElement {
  const personName = usePersonName();
  const isHouseholdMissing = useIsHouseholdMissing();

  return (
    <ScreenHeader
      title="Bedtime check"
      subtitle={`${formatWeekday(now)} ${formatCalendarDate(now, now)} · ${personName ?? 'Second carer'}`}
      trailing={<StatusPill {...summarizeRows(rows, isHouseholdMissing ? 1 : 0)} />}
    />
  );
}
