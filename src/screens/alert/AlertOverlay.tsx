import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ringing } from '../../domain/alerts/ringing';
import { useMonitorState } from '../../hooks/useMonitorState';
import { selectRinging } from '../../store/monitorStore';
import { AlertLayer } from './components/AlertLayer';
import { useTapGuard } from './hooks/useTapGuard';

/** Changes whenever the screen changes under the carer's thumb. */
function getContentKey(ringing: Ringing | null): string | null {
  if (ringing === null) return null;
  return ringing.kind === 'glucose' ? ringing.alert.reason : ringing.kind;
}

/**
 * Covers the app while anything rings. Just after it appears, changes or closes, a transparent view
 * absorbs touches, so that a tap aimed at the previous content cannot act on the new one.
 */
export function AlertOverlay(): ReactElement {
  const ringing = useMonitorState(selectRinging);
  const isTapGuardActive = useTapGuard(getContentKey(ringing));

  return (
    <>
      {ringing && <AlertLayer key={ringing.kind} ringing={ringing} />}
      {isTapGuardActive && (
        <View testID="tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}
