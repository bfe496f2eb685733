import { createHash, randomUUID } from 'node:crypto';

import type { DeviceServices } from '../../src/services/deviceServices';
import { createFakePhone, type FakePhone, type FakePhoneInputs } from './fakePhone';
import { createFakePhoneServices, type FakeNotificationService } from './fakePhoneServices';
import { createFakeStorage, type FakeStorage } from './fakeStorage';

export interface FakeDeviceServices extends DeviceServices {
  phone: FakePhone;
  storage: FakeStorage;
  secureStorage: FakeStorage;
  notifications: FakeNotificationService;
}

/** Creates the device services for tests and benchmarks, which run in Node. */
export function createFakeDeviceServices(
  phoneInputs: Partial<FakePhoneInputs> = {},
): FakeDeviceServices {
  const phone = createFakePhone(phoneInputs);
  return {
    ...createFakePhoneServices(phone),
    phone,
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    crypto: {
      createUuid: randomUUID,
      calculateSha1: (text) => Promise.resolve(createHash('sha1').update(text).digest('hex')),
    },
    DateTimePicker: () => null,
  };
}
