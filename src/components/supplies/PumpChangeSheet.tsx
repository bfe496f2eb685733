import type { ReactElement } from 'react';

import { formatInsulinAmount, formatInsulinUnits } from '../../domain/insulin/insulinUnits';
import { useRuntime } from '../../hooks/useRuntime';
import { useSupplies } from '../../hooks/useSupplies';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { NumberField } from '../NumberField';
import { SaveButton } from '../SaveButton';
import { Sheet, SheetBody } from '../Sheet';
import { usePumpUnitsForm } from './usePumpUnitsForm';
import { useSupplySave } from './useSupplySave';

interface PumpChangeSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function PumpChangeSheet({ isOpen, onClose }: PumpChangeSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Pump change" onClose={onClose}>
      <PumpChangeForm onSaved={onClose} />
    </Sheet>
  );
}

function PumpChangeForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const { recordPumpChange } = useRuntime().stores.supplies.getState();
  const { reservoirU } = useSupplies();
  const { fieldProps, isDirty, submitForm } = usePumpUnitsForm(formatInsulinAmount(reservoirU));
  const { status, saveChange } = useSupplySave(onSaved);

  function saveRefill(insulinU: number): Promise<void> {
    const message = `Pump changed. Insulin left: ${formatInsulinUnits(insulinU)}`;
    return saveChange(() => recordPumpChange(insulinU), message);
  }

  function saveSiteChange(): void {
    void saveChange(() => recordPumpChange(null), 'Site changed. The count stays the same.');
  }

  return (
    <SheetBody
      isDirty={isDirty}
      footer={
        <>
          <SaveButton
            label="Save pump change"
            status={status}
            onPress={() => submitForm(saveRefill)}
          />
          <Button label="Site only, same insulin" variant="secondary" onPress={saveSiteChange} />
        </>
      }
    >
      <NumberField
        {...fieldProps}
        label="Units in the pump"
        hint={`A full reservoir holds ${formatInsulinUnits(reservoirU)}. Lower it if you filled less.`}
      />
      <AppText color="textSecondary">
        Enter the units now in the pump. The count starts again from this number.
      </AppText>
    </SheetBody>
  );
}
