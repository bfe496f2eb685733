import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import { useProfile } from '../../../hooks/useSettings';
import { useIsHouseholdMissing } from '../hooks/useIsHouseholdMissing';

/** Explains why the other phones are missing from a checklist that is expected to include them. */
export function HouseholdNotice(): ReactElement | null {
  const isHouseholdMissing = useIsHouseholdMissing();
  const isSecondCarer = useProfile()?.role === 'second';
  if (!isHouseholdMissing) return null;

  if (isSecondCarer) {
    return (
      <Notice
        status="warn"
        title="This phone isn’t in a household"
        detail="Nothing can ring it until you join one."
      />
    );
  }
  return (
    <Notice
      status="warn"
      title="This phone was removed from the household"
      detail="An unanswered alert won’t ring another phone."
      action={{ label: 'Open household', onPress: () => router.navigate('/household') }}
    />
  );
}
