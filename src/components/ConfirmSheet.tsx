import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, SheetBody } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirming?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Cancel is the lowest button, so a double tap on a screen's footer cannot confirm. */
export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isConfirming = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <SheetBody
        footer={
          <>
            <Button label={confirmLabel} isLoading={isConfirming} onPress={onConfirm} />
            <Button label={cancelLabel} variant="secondary" onPress={onClose} />
          </>
        }
      >
        <AppText color="textSecondary">{message}</AppText>
      </SheetBody>
    </Sheet>
  );
}
