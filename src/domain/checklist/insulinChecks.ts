import { UNKNOWN_COUNT_DETAILS } from '../insulin/describeSufficiency';
import type { InsulinCount } from '../insulin/insulinCount';
import type { InsulinSnapshot } from '../insulin/insulinSnapshot';
import { getInsulinSufficiency, getSnapshotStatus } from '../insulin/insulinSufficiency';
import { formatInsulinUnits } from '../insulin/insulinUnits';
import { formatElapsedTime } from '../time/formatDuration';
import { createFailure, createPass, createWarning, type CheckOutcome } from './checkRow';

export function evaluateInsulin(count: InsulinCount, minInsulinU: number): CheckOutcome {
  const sufficiency = getInsulinSufficiency(count, minInsulinU);
  if (count.status !== 'known' || sufficiency.status === 'unknown') {
    return createFailure({
      detail: UNKNOWN_COUNT_DETAILS[count.snapshot ? 'unreadableTreatment' : 'noSnapshot'],
      hint: 'Enter the units that the pump shows.',
      fixAction: 'updateInsulin',
      causeKey: count.status,
    });
  }

  const remainder = `${formatInsulinUnits(count.countU)} left`;
  const minimum = `your ${formatInsulinUnits(minInsulinU)} minimum`;
  if (sufficiency.status === 'enough') {
    const margin =
      sufficiency.marginU === 0 ? 'exactly' : `${formatInsulinUnits(sufficiency.marginU)} above`;
    return createPass(`${remainder}, ${margin} ${minimum}`);
  }

  const causeKey = `shortfall:${sufficiency.shortfallU}`;
  if (sufficiency.status === 'negative') {
    return createFailure({
      detail: 'More insulin is logged than the pump held',
      hint: 'That’s more logged than the pump held. Look for a mistyped dose.',
      fixAction: 'openSupplies',
      causeKey,
    });
  }
  return createFailure({
    detail: `${remainder}, ${formatInsulinUnits(sufficiency.shortfallU)} short of ${minimum}`,
    hint: 'Refill or change the pump, or enter what it shows now.',
    fixAction: 'changePump',
    causeKey,
  });
}

/** Returns null when there is no snapshot, which the insulin row already reports. */
export function evaluatePumpReading(
  snapshot: InsulinSnapshot | null,
  now: number,
): CheckOutcome | null {
  if (snapshot === null) return null;

  const status = getSnapshotStatus(snapshot, now);
  const detail = `Entered ${formatElapsedTime(snapshot.enteredAt, now)}`;
  if (status === 'recent') return createPass(detail);

  const hint = 'Basal has been running since, so the pump holds less than the count.';
  return status === 'old'
    ? createWarning({ detail, hint, fixAction: 'updateInsulin' })
    : createFailure({ detail, hint, fixAction: 'updateInsulin', causeKey: snapshot.id });
}
