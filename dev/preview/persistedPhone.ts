import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  createFakePhone,
  DEFAULT_PHONE_INPUTS,
  type FakePhone,
  type FakePhoneInputs,
} from '../fakes/fakePhone';
import { PHONE_KEY } from './previewKeys';

/** Returns a fake phone whose inputs survive a reload. */
export async function loadPersistedPhone(): Promise<FakePhone> {
  const text = await AsyncStorage.getItem(PHONE_KEY);
  const phone = createFakePhone(text === null ? {} : (JSON.parse(text) as FakePhoneInputs));

  phone.subscribe((state) => {
    const inputs = Object.entries(state).filter(([key]) => key in DEFAULT_PHONE_INPUTS);
    void AsyncStorage.setItem(PHONE_KEY, JSON.stringify(Object.fromEntries(inputs)));
  });
  return phone;
}
