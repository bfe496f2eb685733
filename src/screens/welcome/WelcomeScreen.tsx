import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { WelcomeHero } from './components/WelcomeHero';

const MIN_BOTTOM_PADDING_PX = 12;
const MIN_WINDOW_HEIGHT_WITH_FEATURES_PX = 640;

const FEATURES = [
  {
    icon: ListChecks,
    title: 'Nothing missed at bedtime',
    detail: 'Phones, volume, insulin and changes due',
  },
  {
    icon: BellRing,
    title: 'A gentle start to each alarm',
    detail: 'Light first, then a sound that grows',
  },
  {
    icon: ShieldCheck,
    title: 'Free, with no ads or tracking',
    detail: 'Readings and treatments stay on this phone',
  },
];

export function WelcomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  const features = height >= MIN_WINDOW_HEIGHT_WITH_FEATURES_PX ? FEATURES : [];
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING_PX) }}
    >
      {isFocused && <StatusBar style="light" />}
      <ScrollView tabIndex={0} bounces={false} contentContainerClassName="grow">
        <WelcomeHero />
        <View className="gap-3 px-6 pb-4 pt-6">
          <View className="gap-1.5">
            <AppText role="heading" variant="title">
              Sleep well. Wake only when you’re needed.
            </AppText>
            <AppText color="textSecondary">
              Readings come from your household’s own glucose source, such as Nightscout.
            </AppText>
          </View>
          {features.map(({ icon, title, detail }) => (
            <View key={title} className="flex-row items-center gap-3">
              <IconTile icon={icon} />
              <View className="flex-1">
                <AppText weight="bold">{title}</AppText>
                <AppText variant="detail" color="textSecondary">
                  {detail}
                </AppText>
              </View>
            </View>
          ))}
        </View>
      </ScrollView>
      <View className="gap-2.5 px-5 pt-2.5">
        <Button label="Get started" onPress={() => router.navigate('/setup')} />
        <Button
          label="I’m the second carer"
          variant="secondary"
          onPress={() => router.navigate('/household')}
        />
        <AppText variant="caption" weight="regular" color="textSecondary" className="text-center">
          Not a medical device. Keep the sensor’s alarms on.
        </AppText>
      </View>
    </View>
  );
}
