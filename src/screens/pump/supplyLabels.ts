import type { SupplyKind } from '../../domain/supplies/supplies';

export const SUPPLY_LABELS: Record<SupplyKind, string> = { sensor: 'Sensor', pump: 'Pump' };
