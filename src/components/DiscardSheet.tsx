import type { ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { navigateBack } from './navigation';

interface DiscardSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DiscardSheet({ isOpen, onClose }: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Leave without saving?"
      message="What you entered here will be lost."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      onConfirm={() => {
        onClose();
        navigateBack();
      }}
      onClose={onClose}
    />
  );
}
