import type { DeviceServices } from './deviceServices';
import type { GlucoseSourceClient } from './glucoseSourceClient';
import type { HouseholdClient } from './householdClient';

export interface Services extends DeviceServices {
  glucoseSource: GlucoseSourceClient;
  /** Null when the build has no backend address. */
  household: HouseholdClient | null;
}
