import * as z from 'zod';

import { type InsulinSnapshot, insulinSnapshotSchema } from '../insulin/insulinSnapshot';
import { timestampSchema } from '../time/timestamp';

/** Inclusive limits. */
export const SUPPLY_LIMITS = {
  reservoirU: { min: 20, max: 500 },
  pumpDays: { min: 1, max: 14 },
  sensorDays: { min: 1, max: 365 },
} as const;

export const suppliesSchema = z.object({
  sensorChangedAt: timestampSchema.nullable(),
  sensorDays: z.int().min(SUPPLY_LIMITS.sensorDays.min).max(SUPPLY_LIMITS.sensorDays.max),
  pumpChangedAt: timestampSchema.nullable(),
  pumpDays: z.int().min(SUPPLY_LIMITS.pumpDays.min).max(SUPPLY_LIMITS.pumpDays.max),
  reservoirU: z.number().min(SUPPLY_LIMITS.reservoirU.min).max(SUPPLY_LIMITS.reservoirU.max),
  /** Most recently entered first. */
  insulinSnapshots: z.array(insulinSnapshotSchema),
});
export type Supplies = z.infer<typeof suppliesSchema>;
export type SupplyDetails = Pick<Supplies, 'reservoirU' | 'pumpDays' | 'sensorDays'>;
export type SupplyKind = 'pump' | 'sensor';

export const DEFAULT_SUPPLIES: Supplies = {
  sensorChangedAt: null,
  sensorDays: 10,
  pumpChangedAt: null,
  pumpDays: 3,
  reservoirU: 200,
  insulinSnapshots: [],
};

/** Returns the snapshot that the insulin count starts from. */
export function getCurrentSnapshot(supplies: Supplies): InsulinSnapshot | null {
  return supplies.insulinSnapshots[0] ?? null;
}
