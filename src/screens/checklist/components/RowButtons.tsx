import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import type { CheckKey, CheckRow, FixAction } from '../../../domain/checklist/checkRow';

const FIX_ACTION_LABELS: Record<FixAction, string> = {
  updateInsulin: 'Update from pump',
  changeSensor: 'Changed now',
  changePump: 'Changed now',
  openSupplies: 'Pump & sensor',
  checkAgain: 'Check again',
  testSound: 'Test sound',
  raiseVolume: 'Raise volume',
  requestPermission: 'Allow',
  openAppSettings: 'Open settings',
  openSoundSettings: 'Sound settings',
  openBatterySettings: 'Battery settings',
  openSource: 'Edit source',
  openHousehold: 'Open household',
};

export interface RowControls {
  /** The rows whose fix action is in progress. */
  busyKeys: readonly CheckKey[];
  onFix: (key: CheckKey, action: FixAction) => void;
  onConfirm: (row: CheckRow) => void;
  onUndoConfirmation: (key: CheckKey) => void;
}

interface RowButtonProps {
  row: CheckRow;
  label: string;
  isLoading?: boolean;
  onPress: () => void;
}

function RowButton({ row, label, ...buttonProps }: RowButtonProps): ReactElement {
  return (
    <Button
      label={label}
      accessibilityLabel={`${label}: ${row.title}`}
      variant="secondary"
      size="small"
      className="shrink grow"
      {...buttonProps}
    />
  );
}

interface RowButtonsProps {
  row: CheckRow;
  fixActions: readonly FixAction[];
  controls: RowControls;
}

/** The fix actions of `row`, followed by its confirmation or the undo of that. */
export function RowButtons({ row, fixActions, controls }: RowButtonsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {fixActions.map((action) => (
        <RowButton
          key={action}
          row={row}
          label={FIX_ACTION_LABELS[action]}
          isLoading={controls.busyKeys.includes(row.key)}
          onPress={() => controls.onFix(row.key, action)}
        />
      ))}
      {row.status === 'fail' && (
        <RowButton row={row} label="Continue anyway" onPress={() => controls.onConfirm(row)} />
      )}
      {row.status === 'confirmed' && (
        <RowButton row={row} label="Undo" onPress={() => controls.onUndoConfirmation(row.key)} />
      )}
    </View>
  );
}
