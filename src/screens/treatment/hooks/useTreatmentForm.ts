import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Treatment } from '../../../domain/treatments/treatment';
import {
  createTreatmentFormSchema,
  getInitialFormValues,
  type TreatmentFormValues,
  type TreatmentInput,
} from '../../../domain/treatments/treatmentForm';
import { useRuntime } from '../../../hooks/useRuntime';

export type TreatmentForm = UseFormReturn<TreatmentFormValues, unknown, TreatmentInput>;

export function useTreatmentForm(original: Treatment | null): TreatmentForm {
  const { clock } = useRuntime().services;
  return useForm({
    resolver: zodResolver(createTreatmentFormSchema(clock.getTime)),
    defaultValues: getInitialFormValues(original),
  });
}
