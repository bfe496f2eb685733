import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  createPersonInputSchema,
  type PersonFields,
  type PersonInput,
} from '../../../domain/settings/personInput';
import { usePersonName, useSettings } from '../../../hooks/useSettings';
import { useSupplies } from '../../../hooks/useSupplies';

export type PersonForm = UseFormReturn<PersonFields, unknown, PersonInput>;

/** Prefills the stored values, which are the defaults before setup. */
export function usePersonForm(): PersonForm {
  const personName = usePersonName() ?? '';
  const { minInsulinU } = useSettings();
  const { reservoirU, pumpDays, sensorDays } = useSupplies();
  return useForm({
    resolver: zodResolver(createPersonInputSchema(minInsulinU)),
    defaultValues: {
      personName,
      reservoirU: String(reservoirU),
      pumpDays: String(pumpDays),
      sensorDays: String(sensorDays),
    },
  });
}
