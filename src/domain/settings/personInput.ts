import * as z from 'zod';

import { createDecimalFieldSchema } from '../input/decimal';
import { SUPPLY_LIMITS } from '../supplies/supplies';
import { MAX_PERSON_NAME_LENGTH } from './profile';

/** The text of the person form's fields. */
export interface PersonFields {
  personName: string;
  reservoirU: string;
  pumpDays: string;
  sensorDays: string;
}

export interface PersonInput {
  personName: string;
  reservoirU: number;
  pumpDays: number;
  sensorDays: number;
}

const personNameSchema = z
  .string()
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .min(1, 'Enter a name or nickname.')
  .max(MAX_PERSON_NAME_LENGTH, `Use at most ${MAX_PERSON_NAME_LENGTH} characters.`);

function createDaysSchema(limits: { min: number; max: number }): z.ZodType<number, string> {
  const message = `Enter whole days, from ${limits.min} to ${limits.max}.`;
  return createDecimalFieldSchema(message).pipe(
    z.int(message).min(limits.min, message).max(limits.max, message),
  );
}

function createReservoirSchema(minInsulinU: number): z.ZodType<number, string> {
  const { min, max } = SUPPLY_LIMITS.reservoirU;
  const rangeMessage = `Enter a size from ${min} to ${max} U.`;
  const minimumMessage = `That is below your bedtime minimum of ${minInsulinU} U. Lower the minimum in Settings first.`;
  return createDecimalFieldSchema(rangeMessage).pipe(
    z.number().min(min, rangeMessage).max(max, rangeMessage).min(minInsulinU, minimumMessage),
  );
}

/** A reservoir below `minInsulinU` is refused, because the insulin check could never pass. */
export function createPersonInputSchema(minInsulinU: number): z.ZodType<PersonInput, PersonFields> {
  return z.object({
    personName: personNameSchema,
    reservoirU: createReservoirSchema(minInsulinU),
    pumpDays: createDaysSchema(SUPPLY_LIMITS.pumpDays),
    sensorDays: createDaysSchema(SUPPLY_LIMITS.sensorDays),
  });
}
