import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import {
  countRows,
  findBlockingRow,
  listWarningRows,
} from '../../../domain/checklist/checklistSummary';
import type { CheckRow } from '../../../domain/checklist/checkRow';
import { useMonitorMode } from '../../../hooks/useMonitorMode';
import type { Checklist } from '../hooks/useChecklist';
import { useFinishChecklist } from '../hooks/useFinishChecklist';
import { WarningBar } from './WarningBar';

const NO_BREAK_SPACE = '\u00a0';

const ROLE_TEXTS = {
  primary: {
    alarmsOff: 'Alarms are off until you start the night',
    start: 'Start night',
    resume: 'Save and return',
  },
  second: {
    alarmsOff: 'Alarms are off until you start standby',
    start: 'Start standby',
    resume: 'Return to Standby',
  },
};

interface ChecklistFooterProps {
  checklist: Checklist;
  onShowRow: (row: CheckRow) => void;
}

function FinishButtons({
  checklist,
  label,
  onShowRow,
}: ChecklistFooterProps & { label: string }): ReactElement {
  const { rows } = checklist;
  const { isFinishing, finishChecklist } = useFinishChecklist(checklist, onShowRow);
  const blockingRow = findBlockingRow(rows);

  if (blockingRow === null) {
    return (
      <Button
        label={countRows(rows, 'checking') > 0 ? `${label} · still checking` : label}
        icon={Moon}
        isLoading={isFinishing}
        onPress={finishChecklist}
      />
    );
  }

  const remainder = `${countRows(rows, 'fail')} to fix first`;
  return (
    <View className="flex-row gap-2">
      <Button
        label={`${label} · ${remainder.replaceAll(' ', NO_BREAK_SPACE)}`}
        accessibilityLabel={`${label} · ${remainder}`}
        isDisabled
        onPress={finishChecklist}
        className="flex-1"
      />
      <Button
        label="Show"
        accessibilityLabel={`Show what to fix: ${blockingRow.title}`}
        onPress={() => onShowRow(blockingRow)}
      />
    </View>
  );
}

export function ChecklistFooter({ checklist, onShowRow }: ChecklistFooterProps): ReactElement {
  const isOff = useMonitorMode() === 'off';
  const { role, household } = checklist.input;
  const texts = ROLE_TEXTS[role];
  const warningRows = listWarningRows(checklist.rows);

  return (
    <>
      {findBlockingRow(checklist.rows) === null && (
        // The key returns the bar to the first warning when the set of warnings changes.
        <WarningBar
          key={warningRows.map(({ key }) => key).join()}
          warningRows={warningRows}
          onShowRow={onShowRow}
        />
      )}
      {isOff && (
        <View className="-my-0.5 flex-row items-center justify-center gap-1.5">
          <Icon icon={BellOff} color="textSecondary" size={14} />
          <AppText variant="caption" color="textSecondary" className="shrink">
            {texts.alarmsOff}
          </AppText>
        </View>
      )}
      {role === 'second' && household === null ? (
        <Button
          label="Join a household"
          icon={Users}
          onPress={() => router.navigate('/household')}
        />
      ) : (
        <FinishButtons
          checklist={checklist}
          label={isOff ? texts.start : texts.resume}
          onShowRow={onShowRow}
        />
      )}
    </>
  );
}
