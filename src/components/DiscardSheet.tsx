import type { ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { DISCARD_TEXTS } from './discardTexts';

interface DiscardSheetProps {
  isOpen: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({ isOpen, onDiscard, onClose }: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      isOpen={isOpen}
      {...DISCARD_TEXTS}
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
      onClose={onClose}
    />
  );
}
