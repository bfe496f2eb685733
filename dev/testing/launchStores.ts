import { getInsulinCount } from '../../src/store/getInsulinCount';
import { createStores, loadStores, type Stores } from '../../src/store/stores';
import type { FakeServices } from '../fakes/fakeServices';

/** Creates and loads the stores. Call it again with the same `services` to simulate a relaunch. */
export async function launchStores(services: FakeServices): Promise<Stores> {
  const stores = createStores(services);
  await loadStores(stores);
  return stores;
}

/** Returns the insulin count in units, or null when it is unknown. */
export function getInsulinCountU(stores: Stores): number | null {
  const count = getInsulinCount(stores);
  return count.status === 'known' ? count.countU : null;
}
