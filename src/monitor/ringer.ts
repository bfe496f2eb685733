import { shallow } from 'zustand/vanilla/shallow';

import {
  createRamp,
  getFullVolumeAt,
  getRampStatus,
  type Ramp,
  shiftRamp,
} from '../domain/alerts/ramp';
import type { Ringing } from '../domain/alerts/ringing';
import { SECOND_MS } from '../domain/time/durations';
import { selectAlert } from '../store/monitorStore';
import type { Stores } from '../store/stores';

const PREVIEW_FULL_VOLUME_MS = 5 * SECOND_MS;

interface RingerStatus {
  /** Identical to the store's `ringing` when nothing changed. */
  ringing: Ringing | null;
  /** The highest volume of all that rings, or null when nothing does. */
  alarmVolume: number | null;
}

interface Ringer {
  updateStatus: (now: number) => RingerStatus;
  startPreview: (now: number) => void;
  stopPreview: () => void;
  shiftRamps: (offsetMs: number) => void;
}

/** Combines the three causes of ringing: a glucose alert, a household alert and the preview. */
export function createRinger(stores: Pick<Stores, 'monitor' | 'household' | 'settings'>): Ringer {
  let householdRamp: Ramp | null = null;
  let previewRamp: Ramp | null = null;

  function startRamp(firedAt: number): Ramp {
    return createRamp(firedAt, stores.settings.getState().settings.rampSec);
  }

  function getGlucoseRinging(): Ringing | null {
    const alert = selectAlert(stores.monitor.getState());
    return alert?.status === 'ringing' ? { kind: 'glucose', ramp: alert.ramp, alert } : null;
  }

  function updateHouseholdRinging(now: number): Ringing | null {
    const alert = stores.household.getState().incomingAlert;
    if (alert === null) {
      householdRamp = null;
      return null;
    }
    householdRamp ??= startRamp(Math.min(alert.firedAt, now));
    return { kind: 'household', ramp: householdRamp, alert };
  }

  function updatePreviewRinging(hasRealAlert: boolean, now: number): Ringing | null {
    if (previewRamp === null) return null;
    if (hasRealAlert || now >= getFullVolumeAt(previewRamp) + PREVIEW_FULL_VOLUME_MS) {
      previewRamp = null;
      return null;
    }
    return { kind: 'preview', ramp: previewRamp };
  }

  function updateStatus(now: number): RingerStatus {
    const glucose = getGlucoseRinging();
    const household = updateHouseholdRinging(now);
    const preview = updatePreviewRinging(glucose !== null || household !== null, now);
    const causes = [glucose, household, preview].filter((cause) => cause !== null);
    const [ringing] = causes;
    if (!ringing) return { ringing: null, alarmVolume: null };

    const previousRinging = stores.monitor.getState().ringing;
    return {
      ringing: shallow(ringing, previousRinging) ? previousRinging : ringing,
      alarmVolume: Math.max(...causes.map(({ ramp }) => getRampStatus(ramp, now).volume)),
    };
  }

  return {
    updateStatus,
    startPreview: (now) => {
      previewRamp = startRamp(now);
    },
    stopPreview: () => {
      previewRamp = null;
    },
    shiftRamps: (offsetMs) => {
      householdRamp &&= shiftRamp(householdRamp, offsetMs);
      previewRamp &&= shiftRamp(previewRamp, offsetMs);
    },
  };
}
