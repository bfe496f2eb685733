import type { LucideIcon } from 'lucide-react-native';
import Candy from 'lucide-react-native/icons/candy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';

import type { TreatmentType } from '../../domain/treatments/treatment';

export const TREATMENT_TYPE_ICONS: Record<TreatmentType, LucideIcon> = {
  fastCarbs: Candy,
  mealCarbs: Utensils,
  correctionInsulin: Syringe,
  other: Ellipsis,
};
