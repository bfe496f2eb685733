import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { navigateBack } from '../components/navigation';
import { useBackButton } from './useBackButton';

interface FormExit {
  /** Calls `onExit`, or opens the DiscardSheet when the form has unsaved input. */
  requestExit: () => void;
  discardSheetProps: { isOpen: boolean; onDiscard: () => void; onClose: () => void };
}

/** Keeps Android's back button and the iOS back gesture from dropping unsaved input. */
export function useFormExit(isDirty: boolean, onExit: () => void = navigateBack): FormExit {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isDirty });
    // The route can outlive the form, as Household does after a join.
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isDirty]);
  useBackButton(() => setIsOpen(true), isDirty);

  return {
    requestExit: isDirty ? () => setIsOpen(true) : onExit,
    discardSheetProps: { isOpen, onDiscard: onExit, onClose: () => setIsOpen(false) },
  };
}
