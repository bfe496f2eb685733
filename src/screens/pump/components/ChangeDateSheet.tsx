import { useState, type ReactElement } from 'react';

import { DateTimeField } from '../../../components/DateTimeField';
import { SaveButton } from '../../../components/SaveButton';
import { Sheet, SheetBody } from '../../../components/Sheet';
import { useSupplySave } from '../../../components/supplies/useSupplySave';
import type { SupplyKind } from '../../../domain/supplies/supplies';
import { MINUTE_MS } from '../../../domain/time/durations';
import { useDayAndTimeFormat } from '../../../hooks/useDayAndTimeFormat';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSupplies } from '../../../hooks/useSupplies';
import { useNow } from '../../../hooks/useTime';
import { SUPPLY_LABELS } from '../supplyLabels';

const FUTURE_DATE_MESSAGE = 'That time is still to come. Choose when it was last changed.';
const PUMP_DATE_HINT = 'This moves the due date only. The insulin count stays the same.';

interface ChangeDateSheetProps {
  kind: SupplyKind;
  isOpen: boolean;
  onClose: () => void;
}

export function ChangeDateSheet({ kind, isOpen, onClose }: ChangeDateSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={`When was the ${kind} changed?`} onClose={onClose}>
      <ChangeDateForm kind={kind} onSaved={onClose} />
    </Sheet>
  );
}

interface ChangeDateFormProps {
  kind: SupplyKind;
  onSaved: () => void;
}

function ChangeDateForm({ kind, onSaved }: ChangeDateFormProps): ReactElement {
  const { setChangedAt } = useRuntime().stores.supplies.getState();
  const supplies = useSupplies();
  const now = useNow(MINUTE_MS);
  const formatTime = useDayAndTimeFormat();
  const [selectedAt, setSelectedAt] = useState<number | null>(null);
  const draftAt = selectedAt ?? supplies[`${kind}ChangedAt`] ?? now;
  const { status, saveChange } = useSupplySave(onSaved);
  // Android's time picker ignores maximumValue.
  const isInFuture = draftAt > now;

  function saveDate(): void {
    if (isInFuture) return;
    void saveChange(() => setChangedAt(kind, draftAt), `${SUPPLY_LABELS[kind]} date saved`);
  }

  return (
    <SheetBody
      isDirty={selectedAt !== null}
      footer={<SaveButton label="Save date" status={status} onPress={saveDate} />}
    >
      <DateTimeField
        label="Changed"
        mode="datetime"
        value={draftAt}
        valueText={formatTime(draftAt)}
        maximumValue={now}
        onChange={setSelectedAt}
        hint={kind === 'pump' ? PUMP_DATE_HINT : undefined}
        error={isInFuture ? FUTURE_DATE_MESSAGE : undefined}
        isInitiallyOpen
      />
    </SheetBody>
  );
}
