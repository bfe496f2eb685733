import type { DeviceServices } from '../../services/deviceServices';

const DEVICE_ID_KEY = 'householdDeviceId';

/**
 * Returns a function that resolves to this phone's credential and creates it on first use.
 * A failed read rejects and is repeated on the next call: a new id would lose the membership.
 */
export function createDeviceIdLoader({
  secureStorage,
  crypto,
}: DeviceServices): () => Promise<string> {
  let deviceId: string | null = null;
  // Concurrent first calls must store the same id.
  let newDeviceId: string | null = null;

  async function createDeviceId(): Promise<string> {
    newDeviceId ??= crypto.createUuid();
    await secureStorage.setItem(DEVICE_ID_KEY, newDeviceId);
    return newDeviceId;
  }

  return async () => {
    deviceId ??= (await secureStorage.getItem(DEVICE_ID_KEY)) ?? (await createDeviceId());
    return deviceId;
  };
}
