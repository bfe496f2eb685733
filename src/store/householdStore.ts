import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applyAlertTrigger,
  incomingAlertSchema,
  type AlertTrigger,
} from '../domain/household/incomingAlert';
import { memberSchema, type Member } from '../domain/household/member';
import { membershipSchema, type EscalationStatus } from '../domain/household/membership';
import { createSerialQueue } from './storage/serialQueue';
import type { VersionedStorage } from './storage/versionedStorage';

const ENROLLMENT_KEY = 'household';
const MEMBERS_KEY = 'householdMembers';
const ALERT_KEY = 'incomingAlert';
const MAX_FIRED_TRIGGER_COUNT = 100;

const enrollmentSchema = z.object({
  membership: membershipSchema.nullable(),
  /** This phone's name. Kept after leaving, to prefill the next join. */
  deviceLabel: z.string(),
  /** True after leaving, until the backend has accepted the request. */
  isLeavePending: z.boolean(),
  /** True after another member removed this phone, until it joins again or the notice is closed. */
  wasRemoved: z.boolean(),
});
type Enrollment = z.infer<typeof enrollmentSchema>;

const alertStateSchema = z.object({
  incomingAlert: incomingAlertSchema.nullable(),
  /** Newest first. */
  firedTriggerIds: z.array(z.string()),
});
type AlertState = z.infer<typeof alertStateSchema>;

interface HouseholdState extends Enrollment, AlertState {
  /** The last-known list, including this phone. Empty until the first fetch. */
  members: Member[];
  /** The outcome of the latest member fetch since launch. */
  connection: 'unknown' | 'online' | 'offline';
  /** Null unless this phone's alert is escalated. */
  escalationStatus: EscalationStatus | null;
  loadHousehold: () => Promise<void>;
  /** Rejects when the write fails, and then leaves the state unchanged. */
  saveEnrollment: (changes: Partial<Enrollment>) => Promise<void>;
  markRemoved: () => void;
  setMembers: (members: Member[], options: { shouldPersist: boolean }) => void;
  /** Does nothing when `trigger` has fired before. */
  fireAlert: (trigger: AlertTrigger, now: number) => void;
  clearAlert: () => void;
}

export type HouseholdStore = StoreApi<HouseholdState>;

const EMPTY_ENROLLMENT: Enrollment = {
  membership: null,
  deviceLabel: '',
  isLeavePending: false,
  wasRemoved: false,
};

export function createHouseholdStore(storage: VersionedStorage): HouseholdStore {
  const enqueueWrite = createSerialQueue();

  /** For changes that must take effect even when storage fails or hangs. */
  function writeInBackground(key: string, value: unknown): void {
    void Promise.allSettled([storage.writeValue(key, value)]);
  }

  return createStore<HouseholdState>((set, get) => {
    function clearMembers(): void {
      set({ members: [], connection: 'unknown' });
      writeInBackground(MEMBERS_KEY, []);
    }

    function setAlertState(alertState: AlertState): void {
      writeInBackground(ALERT_KEY, alertState);
      set(alertState);
    }

    return {
      ...EMPTY_ENROLLMENT,
      members: [],
      connection: 'unknown',
      escalationStatus: null,
      incomingAlert: null,
      firedTriggerIds: [],

      loadHousehold: async () => {
        const [enrollment, members, alertState] = await Promise.all([
          storage.readValue(ENROLLMENT_KEY, enrollmentSchema),
          storage.readValue(MEMBERS_KEY, z.array(memberSchema)),
          storage.readValue(ALERT_KEY, alertStateSchema),
        ]);
        set({
          ...enrollment.value,
          ...alertState.value,
          members: enrollment.value?.membership ? (members.value ?? []) : [],
        });
      },

      saveEnrollment: (changes) =>
        enqueueWrite(async () => {
          await storage.writeValue(
            ENROLLMENT_KEY,
            enrollmentSchema.parse({ ...get(), ...changes }),
          );
          set(changes);
          if (changes.membership !== undefined) clearMembers();
        }),

      markRemoved: () => {
        set({ membership: null, wasRemoved: true });
        writeInBackground(ENROLLMENT_KEY, enrollmentSchema.parse(get()));
        clearMembers();
      },

      setMembers: (members, { shouldPersist }) => {
        set({ members });
        if (shouldPersist) writeInBackground(MEMBERS_KEY, members);
      },

      fireAlert: (trigger, now) => {
        const { incomingAlert, firedTriggerIds } = get();
        if (firedTriggerIds.includes(trigger.id)) return;
        setAlertState({
          incomingAlert: applyAlertTrigger(incomingAlert, trigger, now),
          firedTriggerIds: [trigger.id, ...firedTriggerIds].slice(0, MAX_FIRED_TRIGGER_COUNT),
        });
      },

      clearAlert: () => {
        setAlertState({ incomingAlert: null, firedTriggerIds: get().firedTriggerIds });
      },
    };
  });
}
