import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/durations';
import type { FamilyOptions } from '../demo/seedFamily';
import { DEFAULT_PHONE_INPUTS } from '../fakes/fakePhone';
import type { Preview } from '../preview/startPreview';
import { DEMO_SOURCE_TOKEN, getFeedReadingsUrl } from '../source/demoCredentials';
import type { Scenario } from '../source/scenarios';
import { OutputPanel } from './OutputPanel';
import { PanelButton, PanelSection, PanelText } from './PanelSection';
import { PhonePanel } from './PhonePanel';
import { SecondPhonePanel } from './SecondPhonePanel';

const SCENARIOS_BY_LABEL: Record<string, Scenario> = {
  Steady: 'steady',
  Falling: 'falling',
  Low: 'low',
  'Urgent low': 'urgentLow',
  High: 'high',
  Outage: 'outage',
  'Token refused': 'tokenRefused',
};

const DURATIONS_BY_LABEL = {
  '+30 s': 30 * SECOND_MS,
  '+1 min': MINUTE_MS,
  '+5 min': 5 * MINUTE_MS,
  '+20 min': 20 * MINUTE_MS,
  '+1 h': 60 * MINUTE_MS,
};

const DEMO_FAMILY: Partial<FamilyOptions> = {
  pumpReading: { insulinU: 22, ageMin: 122 },
  sensorAgeHours: 228,
  treatments: [
    { type: 'correctionInsulin', amount: 4, unit: 'U', note: 'After pizza', ageMin: 87 },
  ],
  pastNightCount: 20,
};

export function ControlPanel({ preview }: { preview: Preview }): ReactElement {
  async function loadDemoFamily(): Promise<void> {
    await preview.loadFamily(DEMO_FAMILY);
    await reloadAppAsync();
  }

  async function resetPreview(): Promise<void> {
    preview.phone.setState(DEFAULT_PHONE_INPUTS);
    await preview.eraseData();
    await reloadAppAsync();
  }

  return (
    <ScrollView
      style={{ flexGrow: 0, width: 372, maxHeight: '100%' }}
      contentContainerStyle={{ gap: 8 }}
    >
      <OutputPanel preview={preview} />
      <PanelSection title="Data">
        <PanelButton label="Load demo family" onPress={() => void loadDemoFamily()} />
        <PanelButton label="Reset" onPress={() => void resetPreview()} />
      </PanelSection>
      <PanelSection title="Glucose">
        <PanelText>
          {getFeedReadingsUrl(preview.config.sourceOrigin, preview.config.feedId)}
        </PanelText>
        <PanelText>Token: {DEMO_SOURCE_TOKEN}</PanelText>
        {Object.entries(SCENARIOS_BY_LABEL).map(([label, scenario]) => (
          <PanelButton
            key={label}
            label={label}
            onPress={() => void preview.setScenario(scenario)}
          />
        ))}
      </PanelSection>
      <PanelSection title="Clock">
        {Object.entries(DURATIONS_BY_LABEL).map(([label, durationMs]) => (
          <PanelButton
            key={label}
            label={label}
            onPress={() => void preview.advanceClock(durationMs)}
          />
        ))}
        <PanelButton
          label="Suspend the app for 25 min"
          onPress={() => void preview.suspendApp(25 * MINUTE_MS)}
        />
      </PanelSection>
      {preview.secondPhone && (
        <SecondPhonePanel secondPhone={preview.secondPhone} runtime={preview.runtime} />
      )}
      <PhonePanel phone={preview.phone} />
    </ScrollView>
  );
}
