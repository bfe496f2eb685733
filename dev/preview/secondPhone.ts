import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Push } from '../../src/domain/household/incomingAlert';
import type { Member } from '../../src/domain/household/member';
import type { Membership } from '../../src/domain/household/membership';
import { SECOND_MS } from '../../src/domain/time/durations';
import type { DeviceServices } from '../../src/services/deviceServices';
import type { HouseholdClient, HouseholdResult } from '../../src/services/householdClient';
import { PREVIEW_KEY_PREFIX } from './previewKeys';

export const SECOND_PHONE_LABEL = 'Sam’s phone';

const STORAGE_KEY = `${PREVIEW_KEY_PREFIX}secondPhone`;
const SYNC_INTERVAL_MS = 3 * SECOND_MS;

export interface SecondPhoneInputs extends Pick<Member, 'monitoringState'> {
  charging: boolean;
  /** The preview's time at which the phone stopped reporting. Null while it is online. */
  silentSince: number | null;
}

interface SecondPhoneState extends SecondPhoneInputs {
  deviceId: string;
  membership: Membership | null;
  pushes: Push[];
  /** The outcome of the latest join or escalation. */
  lastOutcome: string | null;
}

/** Another member of the household, which uses the production client. */
export interface SecondPhone {
  store: StoreApi<SecondPhoneState>;
  /** The client for the app under preview. It makes a silence follow the preview's clock. */
  appClient: HouseholdClient;
  /** Joins the household with `code`, or a new household when `code` is null. */
  joinHousehold: (code: string | null) => Promise<void>;
  leaveHousehold: () => Promise<void>;
  setInputs: (inputs: Partial<SecondPhoneInputs>) => Promise<void>;
  sendEscalation: () => Promise<void>;
  acknowledgePushes: () => Promise<void>;
}

async function loadState(deviceId: string): Promise<SecondPhoneState> {
  const text = await AsyncStorage.getItem(STORAGE_KEY);
  if (text !== null) return JSON.parse(text) as SecondPhoneState;
  return {
    deviceId,
    membership: null,
    charging: true,
    monitoringState: 'standby',
    silentSince: null,
    pushes: [],
    lastOutcome: null,
  };
}

export async function startSecondPhone(
  client: HouseholdClient,
  { clock, crypto }: DeviceServices,
): Promise<SecondPhone> {
  const initialState = await loadState(crypto.createUuid());
  const { deviceId } = initialState;
  const store = createStore<SecondPhoneState>(() => initialState);
  store.subscribe((state) => void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state)));

  function getDetails(): Pick<Member, 'label' | 'battery' | 'charging'> {
    const { charging } = store.getState();
    return { label: SECOND_PHONE_LABEL, battery: charging ? 0.76 : 0.41, charging };
  }

  async function syncWithBackend(): Promise<void> {
    const { membership, monitoringState, silentSince } = store.getState();
    if (membership === null || silentSince !== null) return;
    const report = { ...getDetails(), monitoringState, lastSeen: clock.getTime() };
    await client.reportDevice(deviceId, report);
    const result = await client.fetchPushes(deviceId);
    if (result.ok) store.setState({ pushes: result.value });
    else if (result.failure === 'notMember') store.setState({ membership: null, pushes: [] });
  }

  async function requestMembership(code: string | null): Promise<HouseholdResult<Membership>> {
    if (code !== null) return client.joinHousehold(deviceId, code, getDetails());
    const result = await client.createHousehold(deviceId);
    return result.ok ? requestMembership(result.value.code) : result;
  }

  // The backend measures ages on the real clock, which the control panel cannot advance.
  const fetchMembers: HouseholdClient['fetchMembers'] = async (callerId, householdId) => {
    const result = await client.fetchMembers(callerId, householdId);
    const { silentSince } = store.getState();
    if (!result.ok || silentSince === null) return result;
    const lastSeenAgeSec = Math.floor((clock.getTime() - silentSince) / SECOND_MS);
    const members = result.value.map((member) =>
      member.label === SECOND_PHONE_LABEL ? { ...member, lastSeenAgeSec } : member,
    );
    return { ok: true, value: members };
  };

  setInterval(() => void syncWithBackend(), SYNC_INTERVAL_MS);

  return {
    store,
    appClient: { ...client, fetchMembers },
    joinHousehold: async (code) => {
      const result = await requestMembership(code);
      if (!result.ok) store.setState({ lastOutcome: `Join failed: ${result.failure}` });
      else store.setState({ membership: result.value, silentSince: null, lastOutcome: null });
      await syncWithBackend();
    },
    leaveHousehold: async () => {
      await client.leaveHousehold(deviceId);
      store.setState({ membership: null, pushes: [], lastOutcome: null });
    },
    setInputs: async (inputs) => {
      store.setState(inputs);
      await syncWithBackend();
    },
    sendEscalation: async () => {
      const { membership } = store.getState();
      if (membership === null) return;
      const result = await client.sendEscalation(deviceId, membership.id, crypto.createUuid());
      store.setState({ lastOutcome: `Escalation: ${result.ok ? result.value : result.failure}` });
    },
    acknowledgePushes: async () => {
      const { pushes } = store.getState();
      await Promise.all(pushes.map((push) => client.acknowledgePush(deviceId, push.id)));
      await syncWithBackend();
    },
  };
}
