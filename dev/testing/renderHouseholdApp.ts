import { act } from '@testing-library/react-native';

import type { Profile } from '../../src/domain/settings/profile';
import {
  createFakeHouseholdBackend,
  FAKE_HOUSEHOLD,
  type FakeHouseholdBackend,
} from '../fakes/fakeHouseholdClient';
import { createFakeServices } from '../fakes/fakeServices';
import { launchStores } from './launchStores';
import { advanceTime, renderApp } from './renderApp';

interface HouseholdAppOptions {
  /** Null renders a fresh install. */
  role?: Profile['role'] | null;
  /** Joins as "Alex’s phone" after the launch. */
  isMember?: boolean;
  backend?: FakeHouseholdBackend;
  initialUrl?: string;
}

type HouseholdApp = Awaited<ReturnType<typeof renderApp>> & { backend: FakeHouseholdBackend };

/** Renders the app with a fake backend, by default as a primary carer on the Household screen. */
export async function renderHouseholdApp({
  role = 'primary',
  isMember = false,
  backend = createFakeHouseholdBackend(),
  initialUrl = '/household',
}: HouseholdAppOptions = {}): Promise<HouseholdApp> {
  const services = { ...createFakeServices(), household: backend.client };
  if (role === 'second')
    await (await launchStores(services)).settings.getState().saveProfile({ role });
  const app = await renderApp({ services, family: role === 'primary' ? {} : null, initialUrl });
  if (isMember) {
    await act(() => app.runtime.householdSync.joinHousehold(FAKE_HOUSEHOLD.code, 'Alex’s phone'));
    await advanceTime(0);
  }
  return { ...app, backend };
}
