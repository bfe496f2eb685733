import type { DeviceServices } from '../services/deviceServices';
import { createAudioService } from './audioService';
import { createBackgroundService } from './backgroundService';
import { createBatteryService } from './batteryService';
import { createClockService } from './clockService';
import { createCryptoService } from './cryptoService';
import { DateTimePicker } from './DateTimePicker';
import { createLifecycleService } from './lifecycleService';
import { createNotificationService } from './notificationService';
import { createScreenService } from './screenService';
import { createSecureStorageService } from './secureStorageService';
import { createStorageService } from './storageService';
import { createSystemService } from './systemService';
import { createVolumeService } from './volumeService';

/** Call once, at module scope: some adapters add native listeners for the life of the process. */
export function createDeviceServices(): DeviceServices {
  const lifecycle = createLifecycleService();
  return {
    clock: createClockService(lifecycle),
    crypto: createCryptoService(),
    storage: createStorageService(),
    secureStorage: createSecureStorageService(),
    battery: createBatteryService(),
    volume: createVolumeService(lifecycle),
    screen: createScreenService(),
    audio: createAudioService(),
    background: createBackgroundService(),
    lifecycle,
    notifications: createNotificationService(),
    system: createSystemService(),
    DateTimePicker,
  };
}
