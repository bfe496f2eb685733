import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { GRANTED_PERMISSION, type FakePhone, type FakePhoneInputs } from '../fakes/fakePhone';
import { PanelButton, PanelSection } from './PanelSection';

type Presets = Record<string, Partial<FakePhoneInputs>>;

const PRESETS_BY_SECTION: Record<string, Presets> = {
  Battery: {
    Charging: { battery: { level: 0.82, charging: true } },
    Unplugged: { battery: { level: 0.41, charging: false } },
    Unknown: { battery: { level: null, charging: null } },
  },
  'Volume and ringer': {
    '30%': { volume: 0.3 },
    '60%': { volume: 0.6 },
    '80%': { volume: 0.8 },
    Normal: { ringerMode: 'normal' },
    Vibrate: { ringerMode: 'vibrate' },
    Silent: { ringerMode: 'silent' },
    'Hidden (iPhone)': { ringerMode: 'hidden' },
  },
  Permissions: {
    Granted: { notificationPermission: GRANTED_PERMISSION },
    'Not asked': { notificationPermission: { ...GRANTED_PERMISSION, status: 'undetermined' } },
    Denied: { notificationPermission: { ...GRANTED_PERMISSION, status: 'denied' } },
    'Do Not Disturb': { notificationPermission: { ...GRANTED_PERMISSION, doNotDisturb: 'on' } },
    'Background allowed': { isExemptFromOptimization: true },
    'Background limited': { isExemptFromOptimization: false },
  },
  Storage: {
    Working: { isDiskFull: false },
    'Disk full': { isDiskFull: true },
  },
};

export function PhonePanel({ phone }: { phone: FakePhone }): ReactElement {
  const state = useStore(phone);

  function isPresetActive(preset: Partial<FakePhoneInputs>): boolean {
    const keys = Object.keys(preset) as (keyof FakePhoneInputs)[];
    return keys.every((key) => shallow(state[key], preset[key]));
  }

  function applyPreset(preset: Partial<FakePhoneInputs>): void {
    // Leaving and re-entering the foreground imitates a visit to the system settings.
    phone.setState({ ...preset, isInForeground: false });
    phone.setState({ isInForeground: true });
  }

  return (
    <>
      {Object.entries(PRESETS_BY_SECTION).map(([title, presets]) => (
        <PanelSection key={title} title={title}>
          {Object.entries(presets).map(([label, preset]) => (
            <PanelButton
              key={label}
              label={label}
              isSelected={isPresetActive(preset)}
              onPress={() => applyPreset(preset)}
            />
          ))}
        </PanelSection>
      ))}
    </>
  );
}
