import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler, type ReactElement, type ReactNode } from 'react';

import { SECOND_MS } from '../../src/domain/time/durations';
import { RuntimeContext } from '../../src/hooks/useRuntime';
import { createRuntime, type Runtime } from '../../src/runtime/createRuntime';
import { seedFamily, type FamilyOptions } from '../demo/seedFamily';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { PreviewDateTimePicker } from '../preview/PreviewDateTimePicker';
import { APP_START_TIME, createReadingSeries } from './readingSeries';

const TIMER_STEP_MS = 5 * SECOND_MS;

interface RenderAppOptions {
  /** Defaults to createFakeServices() with steady readings. Pass the same value to relaunch. */
  services?: FakeServices;
  /** Overrides for the seeded family. Null seeds nothing: a fresh install or a relaunch. */
  family?: Partial<FamilyOptions> | null;
  initialUrl?: string;
  /** Called after each commit of any part of the app. */
  onRender?: () => void;
}

interface RenderedApp {
  services: FakeServices;
  runtime: Runtime;
  getPathname: () => string;
  /** Starts a night without the checklist. */
  startNight: () => Promise<void>;
  /** Unmounts the UI and stops the runtime, as when the process ends. */
  closeApp: () => void;
}

const runningRuntimes = new Set<Runtime>();

beforeEach(() => {
  jest.useFakeTimers({ now: APP_START_TIME });
});

afterEach(() => {
  runningRuntimes.forEach((runtime) => runtime.stopRuntime());
  runningRuntimes.clear();
});

/** Advances the fake timers, rendering between steps as a running app does. */
export async function advanceTime(durationMs: number): Promise<void> {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, TIMER_STEP_MS);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

function createDefaultServices(): FakeServices {
  const services = createFakeServices();
  services.glucoseSource.readings = createReadingSeries([118, 118, 118, 118]);
  return services;
}

/** Launches the real routes and runtime on fake services, with Jest's fake timers. */
export async function renderApp({
  services = createDefaultServices(),
  family = {},
  initialUrl = '/',
  onRender = () => undefined,
}: RenderAppOptions = {}): Promise<RenderedApp> {
  if (family !== null) await seedFamily(services, family);
  const runtime = createRuntime({ ...services, DateTimePicker: PreviewDateTimePicker });
  runningRuntimes.add(runtime);

  function RuntimeProvider({ children }: { children: ReactNode }): ReactElement {
    return (
      <Profiler id="app" onRender={onRender}>
        <RuntimeContext value={runtime}>{children}</RuntimeContext>
      </Profiler>
    );
  }

  // renderRouter reinstalls the fake timers, so it must run before the monitor starts its interval.
  const view = renderRouter('src/app', { initialUrl, wrapper: RuntimeProvider });
  await advanceTime(0);
  await advanceTime(0);

  return {
    services,
    runtime,
    getPathname: () => view.getPathname(),
    startNight: async () => {
      act(() => runtime.monitor.startNight([]));
      await advanceTime(0);
    },
    closeApp: () => {
      view.unmount();
      runtime.stopRuntime();
    },
  };
}
