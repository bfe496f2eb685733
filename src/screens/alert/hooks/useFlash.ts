import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Ramp } from '../../../domain/alerts/ramp';
import { SECOND_MS } from '../../../domain/time/durations';
import { useSettings } from '../../../hooks/useSettings';
import { useTimeSelector } from '../../../hooks/useTime';

const FLASH_PERIOD_MS = SECOND_MS;

/**
 * Returns true while the warm white wash is lit: for half of each second in the first `rampSec` of
 * `ramp`, or for all of that time with `flashOn` off or reduced motion.
 */
export function useFlash(ramp: Ramp): boolean {
  const { flashOn } = useSettings();
  // Not tied to the silent stage, which an urgent low skips while it still flashes.
  const isActive = useTimeSelector((now) => now < ramp.firedAt + ramp.rampSec * SECOND_MS);
  const [isLit, setIsLit] = useState(true);

  useEffect(() => {
    if (!isActive || !flashOn) return;
    const timer = setInterval(() => setIsLit((wasLit) => !wasLit), FLASH_PERIOD_MS / 2);
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (isEnabled) clearInterval(timer);
    });
    return () => clearInterval(timer);
  }, [isActive, flashOn]);

  return isActive && isLit;
}
