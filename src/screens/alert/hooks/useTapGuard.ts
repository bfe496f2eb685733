import { useEffect, useState } from 'react';

/** Longer than a double tap and than the time to react to a change on the screen. */
const TAP_GUARD_MS = 700;

/** Returns true for TAP_GUARD_MS after each change of `contentKey`. */
export function useTapGuard(contentKey: string | null): boolean {
  const [guard, setGuard] = useState({ contentKey, isActive: contentKey !== null });
  if (guard.contentKey !== contentKey) setGuard({ contentKey, isActive: true });

  useEffect(() => {
    if (!guard.isActive) return;
    const timer = setTimeout(() => setGuard({ ...guard, isActive: false }), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [guard]);

  return guard.isActive;
}
