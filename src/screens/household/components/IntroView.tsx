import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { navigateBack } from '../../../components/navigation';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Sheet } from '../../../components/Sheet';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSettings } from '../../../hooks/useSettings';
import { JoinView } from './JoinView';
import { LabelForm } from './LabelForm';
import { PrivacyRow } from './PrivacyRow';
import { RemovedNotice } from './RemovedNotice';

const DOT_OPACITIES = [0.25, 0.4, 0.55, 0.7, 0.85, 1];

function LinkedPhones(): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center justify-between py-2">
      <View className="h-16 w-16 items-center justify-center rounded-card bg-heroOverlay">
        <Icon icon={Smartphone} color="onHero" size={30} strokeWidth={1.75} />
      </View>
      {DOT_OPACITIES.map((opacity) => (
        <View key={opacity} className="h-1.5 w-1.5 rounded-full bg-highlight" style={{ opacity }} />
      ))}
      <View className="h-16 w-16 items-center justify-center rounded-card bg-heroOverlay">
        <Icon icon={BellRing} color="highlight" size={30} strokeWidth={1.75} />
      </View>
    </View>
  );
}

/** Offers a primary carer without a household the choice of creating or joining one. */
export function IntroView(): ReactElement {
  const { householdSync } = useRuntime();
  const { escalateMin } = useSettings();
  const [step, setStep] = useState<'choose' | 'create' | 'join'>('choose');
  const showChoice = (): void => setStep('choose');

  if (step === 'join') return <JoinView onBack={showChoice} />;
  return (
    <Screen
      footer={
        <>
          <Button label="Create a household" onPress={() => setStep('create')} />
          <Button label="Join with a code" variant="secondary" onPress={() => setStep('join')} />
        </>
      }
    >
      <ScreenHeader subtitle="Just this phone" title="Household" onBack={navigateBack} />
      <RemovedNotice />
      <HeroCard label="Share the night">
        <LinkedPhones />
        <AppText variant="heading" color="onHero">
          If you sleep through an alert, another phone rings
        </AppText>
      </HeroCard>
      <Card>
        <ListRow
          icon={BellRing}
          title="A second carer on standby"
          detail={`Woken when an alert goes unanswered for ${escalateMin} min`}
        />
        <ListRow
          icon={BatteryCharging}
          title="Every phone on the checklist"
          detail="See which ones still need plugging in"
        />
        <PrivacyRow />
      </Card>
      <Sheet isOpen={step === 'create'} title="New household" onClose={showChoice}>
        <LabelForm
          submitLabel="Create household"
          pendingLabel="Creating…"
          saveLabel={householdSync.createHousehold}
          onSaved={showChoice}
        />
      </Sheet>
    </Screen>
  );
}
