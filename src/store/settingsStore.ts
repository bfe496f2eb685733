import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type GlucoseSource, glucoseSourceSchema } from '../domain/glucose/source';
import { type Profile, profileSchema } from '../domain/settings/profile';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../domain/settings/settings';
import type { DeviceServices } from '../services/deviceServices';
import { createSerialQueue } from './storage/serialQueue';
import { applyStorageTimeout } from './storage/storageTimeout';
import type { VersionedStorage } from './storage/versionedStorage';
import type { StorageProblem } from './storageProblemsStore';

const SETTINGS_KEY = 'settings';
const PROFILE_KEY = 'profile';
const SOURCE_KEY = 'source';
const TOKEN_KEY_PREFIX = 'sourceToken';

/**
 * Each saved token gets a new secure storage key, and the source names that key. Writing the source
 * thus switches URL and token together, and no interruption can pair one with another's token.
 */
const storedSourceSchema = z.object({
  source: glucoseSourceSchema,
  /** Null for a source that needs no token. */
  tokenKey: z.string().nullable(),
});

interface SettingsState {
  settings: Settings;
  /** Null until setup is done. */
  profile: Profile | null;
  source: GlucoseSource | null;
  sourceToken: string;
  loadSettings: () => Promise<void>;
  /** Loads each value whose read has failed so far. Never rejects. */
  retryFailedReads: () => Promise<void>;
  /** Merges `changes` into the settings. Rejects when the result violates settingsSchema. */
  saveSettings: (changes: Partial<Settings>) => Promise<void>;
  saveProfile: (profile: Profile) => Promise<void>;
  saveSource: (source: GlucoseSource, token: string) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

interface SettingsDependencies {
  services: Pick<DeviceServices, 'secureStorage' | 'crypto'>;
  storage: VersionedStorage;
  reportProblem: (problem: StorageProblem) => void;
  clearProblem: (key: string) => void;
}

export function createSettingsStore(dependencies: SettingsDependencies): SettingsStore {
  const { storage, reportProblem, clearProblem } = dependencies;
  const { secureStorage, crypto } = dependencies.services;
  const enqueue = createSerialQueue();
  let currentTokenKey: string | null = null;

  async function readToken(tokenKey: string): Promise<string> {
    try {
      const token = await applyStorageTimeout(secureStorage.getItem(tokenKey));
      if (token !== null) return token;
      reportProblem({ key: TOKEN_KEY_PREFIX, cause: 'invalidData' });
    } catch {
      reportProblem({ key: TOKEN_KEY_PREFIX, cause: 'readFailed' });
    }
    return '';
  }

  async function readSource(): Promise<Pick<SettingsState, 'source' | 'sourceToken'>> {
    const { value } = await storage.readValue(SOURCE_KEY, storedSourceSchema);
    currentTokenKey = value?.tokenKey ?? null;
    const sourceToken = currentTokenKey === null ? '' : await readToken(currentTokenKey);
    return { source: value?.source ?? null, sourceToken };
  }

  async function retrySettingsRead(): Promise<void> {
    const settings = await storage.retryFailedRead(SETTINGS_KEY, settingsSchema);
    if (settings === null) return;
    store.setState({ settings });
    clearProblem(SETTINGS_KEY);
  }

  async function retryProfileRead(): Promise<void> {
    const profile = await storage.retryFailedRead(PROFILE_KEY, profileSchema);
    if (profile === null) return;
    store.setState({ profile });
    clearProblem(PROFILE_KEY);
  }

  async function retrySourceRead(): Promise<void> {
    const storedSource = await storage.retryFailedRead(SOURCE_KEY, storedSourceSchema);
    if (storedSource === null) return;
    currentTokenKey = storedSource.tokenKey;
    store.setState({ source: storedSource.source });
    clearProblem(SOURCE_KEY);
  }

  async function retryTokenRead(): Promise<void> {
    if (currentTokenKey === null || store.getState().sourceToken !== '') return;
    const sourceToken = await applyStorageTimeout(secureStorage.getItem(currentTokenKey));
    if (sourceToken === null) return;
    store.setState({ sourceToken });
    clearProblem(TOKEN_KEY_PREFIX);
  }

  const store = createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    profile: null,
    source: null,
    sourceToken: '',

    loadSettings: () =>
      enqueue(async () => {
        const [settings, profile, sourceState] = await Promise.all([
          storage.readValue(SETTINGS_KEY, settingsSchema),
          storage.readValue(PROFILE_KEY, profileSchema),
          readSource(),
        ]);
        set({
          settings: settings.value ?? DEFAULT_SETTINGS,
          profile: profile.value,
          ...sourceState,
        });
      }),

    retryFailedReads: () =>
      enqueue(async () => {
        await Promise.allSettled([
          retrySettingsRead(),
          retryProfileRead(),
          retrySourceRead().then(retryTokenRead),
        ]);
      }),

    saveSettings: (changes) =>
      enqueue(async () => {
        // After a failed read the state holds the defaults, which must not replace the stored value.
        await retrySettingsRead();
        const settings = settingsSchema.parse({ ...get().settings, ...changes });
        await storage.writeValue(SETTINGS_KEY, settings);
        set({ settings });
      }),

    saveProfile: (profile) =>
      enqueue(async () => {
        await storage.writeValue(PROFILE_KEY, profileSchema.parse(profile));
        set({ profile });
      }),

    saveSource: (source, token) =>
      enqueue(async () => {
        const tokenKey = token === '' ? null : `${TOKEN_KEY_PREFIX}.${crypto.createUuid()}`;
        if (tokenKey !== null) await applyStorageTimeout(secureStorage.setItem(tokenKey, token));
        await storage.writeValue(SOURCE_KEY, storedSourceSchema.parse({ source, tokenKey }));

        // The source is saved whether or not the previous token can be removed.
        if (currentTokenKey !== null) {
          void Promise.allSettled([secureStorage.removeItem(currentTokenKey)]);
        }
        currentTokenKey = tokenKey;
        set({ source, sourceToken: token });
      }),
  }));
  return store;
}
