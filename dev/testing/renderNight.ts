import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import type { FamilyOptions } from '../demo/seedFamily';
import { FAKE_HOUSEHOLD, type FakeHouseholdBackend } from '../fakes/fakeHouseholdClient';
import { createFakeServices } from '../fakes/fakeServices';
import { createReadingSeries } from './readingSeries';
import { advanceTime, renderApp } from './renderApp';

interface NightOptions {
  /** Oldest first and 5 min apart, ending now. Defaults to steady values. */
  valuesMgdl?: number[];
  family?: Partial<FamilyOptions>;
  /** Joins this household before the night starts. */
  backend?: FakeHouseholdBackend;
}

type RenderedNight = Awaited<ReturnType<typeof renderApp>> & {
  /** Adds a reading dated now to the source, and polls it. */
  sendReading: (mgdl: number) => Promise<void>;
};

/** Renders the app and starts a night without the checklist. */
export async function renderNight({
  valuesMgdl = [118, 118, 118, 118],
  family,
  backend,
}: NightOptions = {}): Promise<RenderedNight> {
  const services = { ...createFakeServices(), household: backend?.client ?? null };
  services.glucoseSource.readings = createReadingSeries(valuesMgdl);
  const app = await renderApp({ services, family });
  if (backend) {
    await act(() => app.runtime.householdSync.joinHousehold(FAKE_HOUSEHOLD.code, 'Alex’s phone'));
  }
  await app.startNight();

  return {
    ...app,
    sendReading: async (mgdl) => {
      services.glucoseSource.readings.unshift(...createReadingSeries([mgdl]));
      await act(() => app.runtime.monitor.refreshReadings());
    },
  };
}

/** Has no effect under the iOS preset. */
export async function pressAndroidBackButton(): Promise<void> {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(0);
}
