import { screen } from '@testing-library/react-native';

import { createStores, loadStores } from '../../src/store/stores';
import type { FamilyOptions } from '../demo/seedFamily';
import type { FakeGlucoseSourceClient } from '../fakes/fakeGlucoseSourceClient';
import { FAKE_HOUSEHOLD, type FakeHouseholdBackend } from '../fakes/fakeHouseholdClient';
import type { FakePhoneInputs } from '../fakes/fakePhone';
import { createFakeServices } from '../fakes/fakeServices';
import { createReadingSeries } from './readingSeries';
import { renderApp } from './renderApp';

interface RenderChecklistOptions {
  phone?: Partial<FakePhoneInputs>;
  family?: Partial<FamilyOptions>;
  /** The phone launches as a member of this backend's household. */
  backend?: FakeHouseholdBackend;
  /** Applied after the phone has joined. */
  backendFault?: Parameters<FakeHouseholdBackend['setFault']>[0];
  sourceFailure?: FakeGlucoseSourceClient['failure'];
  isSecondCarer?: boolean;
}

/** Launches the app on the checklist. By default every row passes. */
export async function renderChecklist({
  phone,
  family = {},
  backend,
  backendFault = null,
  sourceFailure = null,
  isSecondCarer = false,
}: RenderChecklistOptions = {}): ReturnType<typeof renderApp> {
  const services = createFakeServices(phone);
  services.glucoseSource.readings = createReadingSeries([118, 118, 118, 118]);
  services.glucoseSource.failure = sourceFailure;
  const stores = createStores(services);
  await loadStores(stores);

  if (isSecondCarer) await stores.settings.getState().saveProfile({ role: 'second' });
  if (backend) {
    const device = { label: 'My phone', battery: 0.82, charging: true };
    services.household = backend.client;
    await backend.client.joinHousehold(services.crypto.createUuid(), FAKE_HOUSEHOLD.code, device);
    await stores.household
      .getState()
      .saveEnrollment({ membership: FAKE_HOUSEHOLD, deviceLabel: device.label });
    backend.setFault(backendFault);
  }
  return renderApp({ services, family: isSecondCarer ? null : family });
}

/** Returns the row's accessibility label without its title, such as "OK. The ringer is on". */
export function getRowSummary(title: string): string {
  const prefix = `${title}: `;
  const row = screen.getByLabelText(new RegExp(`^${prefix}`));
  return String(row.props['aria-label']).slice(prefix.length);
}
