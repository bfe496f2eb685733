import type { ReactElement } from 'react';

import { formatInsulinUnits } from '../../domain/insulin/insulinUnits';
import { useInsulinCount } from '../../hooks/useInsulinCount';
import { useRuntime } from '../../hooks/useRuntime';
import { AppText } from '../AppText';
import { NumberField } from '../NumberField';
import { SaveButton } from '../SaveButton';
import { Sheet, SheetBody } from '../Sheet';
import { usePumpUnitsForm } from './usePumpUnitsForm';
import { useSupplySave } from './useSupplySave';

interface UpdateFromPumpSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function UpdateFromPumpSheet({ isOpen, onClose }: UpdateFromPumpSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="What does the pump show?" onClose={onClose}>
      <PumpReadingForm onSaved={onClose} />
    </Sheet>
  );
}

function PumpReadingForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const { enterPumpReading } = useRuntime().stores.supplies.getState();
  const count = useInsulinCount();
  // The field starts empty: a prefilled count could be saved without looking at the pump.
  const { fieldProps, isDirty, submitForm } = usePumpUnitsForm('');
  const { status, saveChange } = useSupplySave(onSaved);

  function saveReading(insulinU: number): Promise<void> {
    const message = `Pump reading saved: ${formatInsulinUnits(insulinU)}`;
    return saveChange(() => enterPumpReading(insulinU), message);
  }

  return (
    <SheetBody
      isDirty={isDirty}
      footer={
        <SaveButton label="Save reading" status={status} onPress={() => submitForm(saveReading)} />
      }
    >
      <NumberField
        {...fieldProps}
        label="Units in the pump"
        hint={
          count.status === 'known'
            ? `Replaces the current count of ${formatInsulinUnits(count.countU)}.`
            : undefined
        }
        autoFocus
      />
      <AppText color="textSecondary">
        Enter the units left on the pump’s screen. Doses you log from now on count down from there.
      </AppText>
    </SheetBody>
  );
}
