import type { LucideIcon } from 'lucide-react-native';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Pencil from 'lucide-react-native/icons/pencil';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';

import type { TreatmentType } from '../../domain/treatments/treatment';

export const TREATMENT_TYPE_ICONS: Record<TreatmentType, LucideIcon> = {
  fastCarbs: CupSoda,
  mealCarbs: Utensils,
  correctionInsulin: Syringe,
  other: Pencil,
};
