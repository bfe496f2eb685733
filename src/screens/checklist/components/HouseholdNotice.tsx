import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '../../../components/Notice';
import { useRuntime } from '../../../hooks/useRuntime';
import { useProfile } from '../../../hooks/useSettings';

/** Explains why the other phones are missing from a checklist that is expected to include them. */
export function HouseholdNotice(): ReactElement | null {
  const { membership, wasRemoved } = useStore(useRuntime().stores.household);
  const isSecondCarer = useProfile()?.role === 'second';
  if (membership !== null) return null;

  if (isSecondCarer) {
    return (
      <Notice
        status="warn"
        title="This phone isn’t in a household"
        detail="Nothing can ring it until you join one."
      />
    );
  }
  if (!wasRemoved) return null;
  return (
    <Notice
      status="warn"
      title="This phone was removed from the household"
      detail="An unanswered alert won’t ring another phone."
      action={{ label: 'Open household', onPress: () => router.navigate('/household') }}
    />
  );
}
