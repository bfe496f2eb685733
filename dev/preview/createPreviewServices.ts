import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { CryptoService } from '../../src/services/deviceServices';
import { createHouseholdClient } from '../../src/services/household/createHouseholdClient';
import type { Services } from '../../src/services/services';
import { createGlucoseSourceClient } from '../../src/services/source/createGlucoseSourceClient';
import type { FakePhone } from '../fakes/fakePhone';
import { createFakePhoneServices } from '../fakes/fakePhoneServices';
import type { PreviewConfig } from './previewConfig';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { createPreviewStorage, previewSecureStorage } from './previewStorage';

const crypto: CryptoService = {
  createUuid: randomUUID,
  calculateSha1: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA1, text),
};

/** Combines a fake phone with the production HTTP clients. */
export function createPreviewServices(phone: FakePhone, { backendUrl }: PreviewConfig): Services {
  const phoneServices = createFakePhoneServices(phone);
  return {
    ...phoneServices,
    crypto,
    storage: createPreviewStorage(phone),
    secureStorage: previewSecureStorage,
    DateTimePicker: PreviewDateTimePicker,
    glucoseSource: createGlucoseSourceClient({ clock: phoneServices.clock, crypto }),
    household: backendUrl === null ? null : createHouseholdClient(backendUrl),
  };
}
