import { useSyncExternalStore, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatClockTime, formatWeekday } from '../../src/domain/time/localTime';
import type { Preview } from '../preview/startPreview';
import { PanelSection, PanelText } from './PanelSection';

function formatPercent(fraction: number | null, nullText: string): string {
  return fraction === null ? nullText : `${Math.round(fraction * 100)}%`;
}

/** Shows what the app has done to the fake phone. */
export function OutputPanel({ preview: { phone, runtime } }: { preview: Preview }): ReactElement {
  const state = useStore(phone);
  const clockText = useSyncExternalStore(runtime.subscribeToTick, () => {
    const now = runtime.services.clock.getTime();
    return `${formatWeekday(now)} ${formatClockTime(now, true)}`;
  });
  const brightness = formatPercent(state.brightness, 'automatic');
  const tone = formatPercent(state.toneVolume, 'off');

  return (
    <PanelSection title={`This phone · ${clockText}`}>
      <PanelText>
        Brightness {brightness} · Tone {tone} · {state.isKeptAwake ? 'Kept awake' : 'May sleep'}
      </PanelText>
      {state.alertNotification && (
        <PanelText>Notification: {state.alertNotification.title}</PanelText>
      )}
      {state.openedSettingsPage !== null && (
        <PanelText>Opened system settings: {state.openedSettingsPage}</PanelText>
      )}
      {state.sharedText !== null && <PanelText>Shared: {state.sharedText}</PanelText>}
    </PanelSection>
  );
}
