import type { Services } from '../../src/services/services';
import { createFakeDeviceServices, type FakeDeviceServices } from './fakeDeviceServices';
import {
  createFakeGlucoseSourceClient,
  type FakeGlucoseSourceClient,
} from './fakeGlucoseSourceClient';
import type { FakePhoneInputs } from './fakePhone';

export interface FakeServices extends FakeDeviceServices {
  glucoseSource: FakeGlucoseSourceClient;
  household: Services['household'];
}

/** Creates every service for a test: a fake phone, an empty glucose source and no backend. */
export function createFakeServices(phoneInputs: Partial<FakePhoneInputs> = {}): FakeServices {
  return {
    ...createFakeDeviceServices(phoneInputs),
    glucoseSource: createFakeGlucoseSourceClient(),
    household: null,
  };
}
