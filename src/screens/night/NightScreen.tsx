import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { SnoozeBanner } from '../../components/night/SnoozeBanner';
import { Screen } from '../../components/Screen';
import { useBackButton } from '../../hooks/useBackButton';
import { useMonitorState } from '../../hooks/useMonitorState';
import { GlucoseChart } from './components/GlucoseChart';
import { NightFooter } from './components/NightFooter';
import { NightHeader } from './components/NightHeader';
import { NightNotices } from './components/NightNotices';
import { ReadingPanel } from './components/ReadingPanel';
import { RecentTreatments } from './components/RecentTreatments';

/** Each part subscribes to its own data, so a tick re-renders only the text that changed. */
export function NightScreen(): ReactElement {
  const startedAt = useMonitorState((state) => state.night?.startedAt ?? null);
  // Back would leave this screen or send the app to the background, where it cannot flash.
  useBackButton(() => undefined, useIsFocused());

  return (
    <Screen footer={<NightFooter />}>
      {startedAt !== null && <NightHeader startedAt={startedAt} />}
      <SnoozeBanner />
      <ReadingPanel />
      <NightNotices />
      <GlucoseChart />
      <RecentTreatments />
    </Screen>
  );
}
