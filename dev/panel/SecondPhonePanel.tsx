import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Runtime } from '../../src/runtime/createRuntime';
import {
  SECOND_PHONE_LABEL,
  type SecondPhone,
  type SecondPhoneInputs,
} from '../preview/secondPhone';
import { PanelButton, PanelSection, PanelText } from './PanelSection';

const TITLE = 'Second phone';

const MONITORING_STATES_BY_LABEL: Record<string, SecondPhoneInputs['monitoringState']> = {
  'Alarms off': 'off',
  'On standby': 'standby',
  'In a night': 'monitoring',
};

interface SecondPhonePanelProps {
  secondPhone: SecondPhone;
  runtime: Runtime;
}

export function SecondPhonePanel({ secondPhone, runtime }: SecondPhonePanelProps): ReactElement {
  const state = useStore(secondPhone.store);
  const appCode = useStore(runtime.stores.household, ({ membership }) => membership?.code ?? null);
  const isSilent = state.silentSince !== null;
  const outcome = state.lastOutcome !== null && <PanelText>{state.lastOutcome}</PanelText>;

  /** Refreshes the app's member list after `action`, so that the change shows at once. */
  function runAction(action: () => Promise<void>): void {
    void action().then(runtime.householdSync.refreshMembers);
  }

  function setInputs(inputs: Partial<SecondPhoneInputs>): void {
    runAction(() => secondPhone.setInputs(inputs));
  }

  if (state.membership === null) {
    return (
      <PanelSection title={TITLE}>
        <PanelButton
          label={appCode === null ? 'Create a household to join' : 'Join this phone’s household'}
          onPress={() => runAction(() => secondPhone.joinHousehold(appCode))}
        />
        {outcome}
      </PanelSection>
    );
  }

  return (
    <PanelSection title={TITLE}>
      <PanelText>
        {SECOND_PHONE_LABEL}, invite code {state.membership.code}
      </PanelText>
      {Object.entries(MONITORING_STATES_BY_LABEL).map(([label, monitoringState]) => (
        <PanelButton
          key={label}
          label={label}
          isSelected={state.monitoringState === monitoringState}
          onPress={() => setInputs({ monitoringState })}
        />
      ))}
      <PanelButton
        label={state.charging ? 'Unplug' : 'Plug in'}
        isSelected={!state.charging}
        onPress={() => setInputs({ charging: !state.charging })}
      />
      <PanelButton
        label={isSilent ? 'Come back online' : 'Go silent'}
        isSelected={isSilent}
        onPress={() =>
          setInputs({ silentSince: isSilent ? null : runtime.services.clock.getTime() })
        }
      />
      <PanelButton
        label="Send an escalation"
        onPress={() => runAction(secondPhone.sendEscalation)}
      />
      <PanelButton label="Leave" onPress={() => runAction(secondPhone.leaveHousehold)} />
      {outcome}
      <PanelText>Pushes received: {state.pushes.length}</PanelText>
      {state.pushes.map((push) => (
        <PanelText key={push.id}>
          {push.title}: {push.body}
        </PanelText>
      ))}
      {state.pushes.length > 0 && (
        <PanelButton label="Acknowledge" onPress={() => runAction(secondPhone.acknowledgePushes)} />
      )}
    </PanelSection>
  );
}
