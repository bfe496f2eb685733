import type { ReactElement } from 'react';

import type { SaveStatus } from '../hooks/useSaveAction';
import { Button } from './Button';
import { Notice } from './Notice';
import { SAVE_FAILED_MESSAGE } from './toast';

interface SaveButtonProps {
  label?: string;
  status: SaveStatus;
  onPress: () => void;
}

/** A form's main button, with a notice above it after a failed save. */
export function SaveButton({ label = 'Save', status, onPress }: SaveButtonProps): ReactElement {
  return (
    <>
      {status === 'failed' && <Notice status="fail" title={SAVE_FAILED_MESSAGE} />}
      <Button label={label} isLoading={status === 'saving'} onPress={onPress} />
    </>
  );
}
