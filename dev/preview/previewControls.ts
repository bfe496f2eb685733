import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { MINUTE_MS } from '../../src/domain/time/durations';
import type { Runtime } from '../../src/runtime/createRuntime';
import { seedFamily, type FamilyOptions } from '../demo/seedFamily';
import type { FakePhone } from '../fakes/fakePhone';
import { getFeedControlUrl, getFeedReadingsUrl } from '../source/demoCredentials';
import type { Scenario } from '../source/scenarios';
import type { PreviewConfig } from './previewConfig';
import { PHONE_KEY, PREVIEW_CONFIG_KEY } from './previewKeys';

/** Short enough that the monitor does not record a step as a monitoring gap. */
const CLOCK_STEP_MS = MINUTE_MS;

/** The actions of the control panel and the end-to-end tests. */
export interface PreviewControls {
  /** Sends the clock offset, and optionally a scenario, to the demo source. */
  updateFeed: (scenario?: Scenario) => Promise<void>;
  /** Changes the scenario and polls at once. */
  setScenario: (scenario: Scenario) => Promise<void>;
  /** Advances the clock in steps, with the monitor running throughout. */
  advanceClock: (durationMs: number) => Promise<void>;
  /** Advances the clock at once, as if the system had suspended the app. */
  suspendApp: (durationMs: number) => Promise<void>;
  /** Stops the runtime and erases the app's data. The caller reloads the app. */
  eraseData: () => Promise<void>;
  /** Replaces the app's data with a demo family. The caller reloads the app. */
  loadFamily: (options: Partial<FamilyOptions>) => Promise<void>;
}

export function createPreviewControls(
  runtime: Runtime,
  phone: FakePhone,
  { sourceOrigin, feedId }: PreviewConfig,
): PreviewControls {
  async function sendFeedControl(clockOffsetMs: number, scenario?: Scenario): Promise<void> {
    await axios.put(getFeedControlUrl(sourceOrigin, feedId), { clockOffsetMs, scenario });
  }

  function updateFeed(scenario?: Scenario): Promise<void> {
    return sendFeedControl(phone.getState().clockOffsetMs, scenario);
  }

  async function shiftClock(durationMs: number): Promise<void> {
    const clockOffsetMs = phone.getState().clockOffsetMs + durationMs;
    await sendFeedControl(clockOffsetMs);
    phone.setState({ clockOffsetMs });
    await runtime.monitor.refreshReadings();
  }

  /** Screens read the clock on each tick. */
  function waitForTick(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = runtime.subscribeToTick(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function eraseData(): Promise<void> {
    runtime.stopRuntime();
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(
      keys.filter((key) => key !== PREVIEW_CONFIG_KEY && key !== PHONE_KEY),
    );
    await updateFeed('steady');
  }

  return {
    updateFeed,
    suspendApp: (durationMs) => shiftClock(durationMs).then(waitForTick),
    eraseData,
    setScenario: async (scenario) => {
      await updateFeed(scenario);
      await runtime.monitor.refreshReadings();
    },
    advanceClock: async (durationMs) => {
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= CLOCK_STEP_MS) {
        await shiftClock(Math.min(remainingMs, CLOCK_STEP_MS));
      }
      await waitForTick();
    },
    loadFamily: async (options) => {
      await eraseData();
      const url = getFeedReadingsUrl(sourceOrigin, feedId);
      await seedFamily(runtime.services, { source: { kind: 'standard', url }, ...options });
    },
  };
}
