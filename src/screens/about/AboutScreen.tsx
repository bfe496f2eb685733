import Constants from 'expo-constants';
import BellRing from 'lucide-react-native/icons/bell-ring';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { ListRow } from '../../components/ListRow';
import { navigateBack } from '../../components/navigation';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="About" onBack={navigateBack} />
      <HeroCard label={`Version ${Constants.expoConfig?.version ?? 'unknown'}`}>
        <View className="flex-row items-center gap-4">
          <BrandMark size={56} />
          <View className="flex-1">
            <AppText variant="title" color="onHero">
              Emberwatch
            </AppText>
            <AppText color="onHeroSecondary">Free, with no ads and no account.</AppText>
          </View>
        </View>
      </HeroCard>
      <Card header={{ title: 'Safety', icon: HeartPulse }}>
        <ListRow
          icon={Stethoscope}
          title="Not a medical device"
          detail="It never advises a dose. Follow your diabetes team’s plan."
        />
        <ListRow
          icon={BellRing}
          title="Keep the sensor’s own alarms on"
          detail="Emberwatch is an extra safeguard, and doesn’t replace them."
        />
        <ListRow
          icon={PlugZap}
          title="Leave it open and charging"
          detail="It can’t wake you if the phone is off or the app has been closed."
        />
      </Card>
      <Card header={{ title: 'Privacy', icon: ShieldCheck }}>
        <ListRow
          icon={Smartphone}
          title="Health data stays on this phone"
          detail="Readings, treatments and the person’s name are never uploaded."
        />
        <ListRow
          icon={Lock}
          title="Your token is in secure storage"
          detail="It’s sent only to your own glucose source."
        />
        <ListRow
          icon={Users}
          title="A household shares phone status"
          detail="Each phone’s name, battery, whether it’s watching, and that an alert went unanswered."
        />
        <ListRow icon={EyeOff} title="No tracking" detail="There are no analytics of any kind." />
      </Card>
      <AppText variant="detail" color="textSecondary" className="text-center">
        Typeface: Figtree, SIL Open Font License. Icons: Lucide, ISC License.
      </AppText>
    </Screen>
  );
}
