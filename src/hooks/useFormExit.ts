import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { navigateBack } from '../components/navigation';
import { useBackButton } from './useBackButton';

interface FormExit {
  /** Goes back, or opens the DiscardSheet when the form has unsaved input. */
  requestExit: () => void;
  discardSheetProps: { isOpen: boolean; onClose: () => void };
}

/** Keeps Android's back button and the iOS back gesture from dropping unsaved input. */
export function useFormExit(isDirty: boolean): FormExit {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => navigation.setOptions({ gestureEnabled: !isDirty }), [navigation, isDirty]);
  useBackButton(() => setIsOpen(true), isDirty);

  return {
    requestExit: isDirty ? () => setIsOpen(true) : navigateBack,
    discardSheetProps: { isOpen, onClose: () => setIsOpen(false) },
  };
}
