import type { SettingContext } from '../../../domain/settings/numericSettings';
import { useSettings } from '../../../hooks/useSettings';
import { useSupplies } from '../../../hooks/useSupplies';

export function useSettingContext(): SettingContext {
  return { settings: useSettings(), reservoirU: useSupplies().reservoirU };
}
