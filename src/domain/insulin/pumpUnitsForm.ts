import * as z from 'zod';

import { createDecimalFieldSchema } from '../input/decimal';
import { formatInsulinUnits } from './insulinUnits';

/** Validates the units typed for a pump reading or a pump change: 0..reservoirU. */
export function createPumpUnitsFormSchema(
  reservoirU: number,
): z.ZodType<{ insulinU: number }, { insulinU: string }> {
  const tooLargeMessage = `The reservoir holds ${formatInsulinUnits(reservoirU)}. Check the number, or change the size in Settings.`;
  return z.object({
    insulinU: createDecimalFieldSchema('Enter the units that the pump shows.').refine(
      (insulinU) => insulinU <= reservoirU,
      tooLargeMessage,
    ),
  });
}
