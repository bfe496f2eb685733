import type { Services } from '../../services/services';
import type { Stores } from '../../store/stores';

export interface SyncContext {
  services: Services;
  stores: Stores;
}
