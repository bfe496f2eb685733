import { isSameMinute } from 'date-fns/isSameMinute';
import * as z from 'zod';

import { createDecimalFieldSchema, parseDecimal } from '../input/decimal';
import { MINUTE_MS } from '../time/durations';
import {
  MAX_NOTE_LENGTH,
  MAX_TREATMENT_AMOUNT,
  type Treatment,
  treatmentSchema,
  type TreatmentType,
  type TreatmentUnit,
} from './treatment';

/** The insulin count is exact to the milliunit. */
const MAX_DECIMAL_PLACES = 3;
const AMOUNT_STEPS: Record<TreatmentUnit, number> = { g: 1, U: 0.5, other: 1 };
/** Null lets the carer choose the unit. */
const UNITS_BY_TYPE: Record<TreatmentType, TreatmentUnit | null> = {
  fastCarbs: 'g',
  mealCarbs: 'g',
  correctionInsulin: 'U',
  other: null,
};

/** Rounds `amount` to the precision that the form accepts. */
export function roundAmount(amount: number): number {
  return Number(amount.toFixed(MAX_DECIMAL_PLACES));
}

const fieldsSchema = z.object({
  type: treatmentSchema.shape.type,
  unit: treatmentSchema.shape.unit,
  amount: createDecimalFieldSchema('Enter the amount.').pipe(
    z
      .number()
      .positive('Enter an amount above 0.')
      .max(MAX_TREATMENT_AMOUNT, `Enter ${MAX_TREATMENT_AMOUNT} or less.`)
      .refine((amount) => roundAmount(amount) === amount, 'Use three decimal places at most.'),
  ),
  /** A `relative` time counts back from the moment of saving. */
  time: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('relative'), minutesAgo: z.number() }),
    z.object({ kind: z.literal('exact'), at: z.number() }),
  ]),
  note: z
    .string()
    .trim()
    .max(MAX_NOTE_LENGTH, `Shorten the note to ${MAX_NOTE_LENGTH} characters.`),
});

export type TreatmentFormValues = z.input<typeof fieldsSchema>;
export type TreatmentInput = z.output<typeof fieldsSchema>;
export type TreatmentTime = TreatmentInput['time'];

/** Calls `getNow` on each validation, so the schema stays correct while the form is open. */
export function createTreatmentFormSchema(
  getNow: () => number,
): z.ZodType<TreatmentInput, TreatmentFormValues> {
  return fieldsSchema.extend({
    time: fieldsSchema.shape.time.refine(
      (time) => time.kind === 'relative' || time.at <= getNow(),
      'That time is in the future. Choose when it was given.',
    ),
  });
}

/** A new treatment has no amount, so that a stray tap on Save cannot log one. */
export function getInitialFormValues(original: Treatment | null): TreatmentFormValues {
  if (original === null) {
    const time = { kind: 'relative', minutesAgo: 0 } as const;
    return { type: 'fastCarbs', unit: 'g', amount: '', time, note: '' };
  }
  const { type, unit, amount, givenAt, note = '' } = original;
  return { type, unit, amount: String(amount), time: { kind: 'exact', at: givenAt }, note };
}

export function getUnitForType(type: TreatmentType, currentUnit: TreatmentUnit): TreatmentUnit {
  return UNITS_BY_TYPE[type] ?? currentUnit;
}

/** Returns `amountText` one step up or down. The result is empty at 0 and below. */
export function stepAmount(amountText: string, unit: TreatmentUnit, direction: 1 | -1): string {
  const amount = roundAmount((parseDecimal(amountText) ?? 0) + direction * AMOUNT_STEPS[unit]);
  return amount > 0 ? String(Math.min(amount, MAX_TREATMENT_AMOUNT)) : '';
}

/** Returns null when `amountText` would fail validation. */
export function parseAmount(amountText: string): number | null {
  return fieldsSchema.shape.amount.safeParse(amountText).data ?? null;
}

export function resolveTreatmentTime(time: TreatmentTime, now: number): number {
  return time.kind === 'exact' ? time.at : now - time.minutesAgo * MINUTE_MS;
}

interface TreatmentContext {
  id: string;
  /** The stored treatment that is being edited, or null for a new one. */
  original: Treatment | null;
  now: number;
}

export function buildTreatment(
  { type, unit, amount, time, note }: TreatmentInput,
  { id, original, now }: TreatmentContext,
): Treatment {
  const selectedAt = resolveTreatmentTime(time, now);
  // A time picker drops seconds, even when it is confirmed unchanged.
  const isTimeUnchanged = original !== null && isSameMinute(selectedAt, original.givenAt);
  return {
    id,
    type,
    amount,
    unit,
    ...(note !== '' && { note }),
    givenAt: isTimeUnchanged ? original.givenAt : selectedAt,
    createdAt: original?.createdAt ?? now,
  };
}
