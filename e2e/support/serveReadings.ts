import type { Preview } from '../../dev/preview/startPreview';
import type { Trend } from '../../src/domain/glucose/reading';
import { MINUTE_MS } from '../../src/domain/time/durations';
import type { PreviewPhone } from './PreviewPhone';

declare const emberwatchPreview: Preview;

interface ServedReadingOptions {
  trend?: Trend;
  /** The age of the newest reading. A negative value dates it in the future. */
  ageMin?: number;
}

/** Makes the source answer with `valuesMgdl`, oldest first and 5 min apart, and polls it. */
export async function serveReadings(
  phone: PreviewPhone,
  valuesMgdl: number[],
  { trend = 'Flat', ageMin = 0 }: ServedReadingOptions = {},
): Promise<void> {
  const { clockOffsetMs } = await phone.getState();
  const newestAt = Date.now() + clockOffsetMs - ageMin * MINUTE_MS;
  const rows = [...valuesMgdl].reverse().map((mgdl, index) => ({
    at: new Date(newestAt - index * 5 * MINUTE_MS).toISOString(),
    mgdl,
    trend,
  }));
  await phone.page.route(`${phone.sourceUrl}*`, (route) =>
    route.fulfill({ json: rows, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await phone.page.evaluate(async () => {
    const { monitor, stores } = emberwatchPreview.runtime;
    // Lets a running poll finish, then drops its rows so that they cannot mix with the served ones.
    await monitor.refreshReadings();
    stores.monitor.getState().applyChanges({ readings: [] });
    await monitor.refreshReadings();
  });
}
