import { test as baseTest } from '@playwright/test';

import { startDevBackend } from '../../dev/server/startDevBackend';
import { startDemoSource } from '../../dev/source/startDemoSource';
import { PreviewPhone } from './PreviewPhone';

interface TestFixtures {
  /** The origins of a demo source and an in-memory backend, started for this test. */
  addresses: { sourceOrigin: string; backendUrl: string };
  phone: PreviewPhone;
}

export const test = baseTest.extend<TestFixtures>({
  addresses: async ({ context }, provide) => {
    const [source, backend] = await Promise.all([
      startDemoSource({ port: 0 }),
      startDevBackend({ port: 0 }),
    ]);
    await provide({ sourceOrigin: source.url, backendUrl: backend.url });
    // Closes the browser's connections before the servers stop.
    await context.close();
    await Promise.all([source.close(), backend.close()]);
  },
  phone: async ({ page, addresses }, provide) => {
    await provide(new PreviewPhone(page, addresses));
  },
});
