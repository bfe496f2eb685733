import type { GlucoseSource } from '../../src/domain/glucose/source';
import type { Settings } from '../../src/domain/settings/settings';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import type { Treatment } from '../../src/domain/treatments/treatment';
import type { DeviceServices } from '../../src/services/deviceServices';
import { createStores, loadStores, type Stores } from '../../src/store/stores';
import { DEMO_SOURCE_TOKEN, DEMO_SOURCE_URL } from '../source/demoCredentials';
import { createDemoNight } from './demoHistory';

/** Ages are relative to the time of seeding. Null leaves a value unentered. */
export interface FamilyOptions {
  personName: string;
  source: GlucoseSource;
  settings: Partial<Settings>;
  pumpReading: { insulinU: number; ageMin: number } | null;
  pumpAgeHours: number | null;
  sensorAgeHours: number | null;
  treatments: (Pick<Treatment, 'type' | 'amount' | 'unit' | 'note'> & { ageMin: number })[];
  /** The number of finished nights, with 3 treatments each on average. */
  pastNightCount: number;
}

/** A family whose insulin and supply checks all pass. */
const DEFAULT_FAMILY: FamilyOptions = {
  personName: 'Maya',
  source: { kind: 'standard', url: DEMO_SOURCE_URL },
  settings: {},
  pumpReading: { insulinU: 50, ageMin: 122 },
  pumpAgeHours: 24,
  sensorAgeHours: 72,
  treatments: [],
  pastNightCount: 0,
};

async function seedPastNights(stores: Stores, now: number, nightCount: number): Promise<void> {
  for (let daysAgo = nightCount; daysAgo >= 1; daysAgo -= 1) {
    const { night, treatments } = createDemoNight(now, daysAgo);
    await stores.nights.getState().saveNight(night);
    for (const treatment of treatments) await stores.treatments.getState().addTreatment(treatment);
  }
}

/** Stores a primary carer's data through the production stores, before a runtime is created. */
export async function seedFamily(
  services: DeviceServices,
  overrides: Partial<FamilyOptions> = {},
): Promise<void> {
  const family = { ...DEFAULT_FAMILY, ...overrides };
  const now = services.clock.getTime();
  const pumpReadAt = now - (family.pumpReading?.ageMin ?? 0) * MINUTE_MS;
  let storeTime = now;
  const stores = createStores({
    ...services,
    clock: { ...services.clock, getTime: () => storeTime },
  });
  await loadStores(stores);

  const { saveSettings, saveSource, saveProfile } = stores.settings.getState();
  await saveSettings(family.settings);
  await saveSource(family.source, DEMO_SOURCE_TOKEN);
  await saveProfile({ role: 'primary', personName: family.personName });

  await seedPastNights(stores, now, family.pastNightCount);
  for (const [index, { ageMin, ...treatment }] of family.treatments.entries()) {
    const givenAt = now - ageMin * MINUTE_MS;
    await stores.treatments
      .getState()
      .addTreatment({ ...treatment, id: `seeded-${index}`, givenAt, createdAt: givenAt });
  }

  const { setChangedAt, enterPumpReading } = stores.supplies.getState();
  const ages = [
    ['pump', family.pumpAgeHours],
    ['sensor', family.sensorAgeHours],
  ] as const;
  for (const [kind, ageHours] of ages) {
    if (ageHours !== null) await setChangedAt(kind, Math.round(now - ageHours * HOUR_MS));
  }
  storeTime = pumpReadAt;
  if (family.pumpReading) await enterPumpReading(family.pumpReading.insulinU);
}
