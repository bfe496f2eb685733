import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { StatusPill } from '../../../components/StatusPill';
import { TrendArrow } from '../../../components/TrendArrow';
import type { Reading } from '../../../domain/glucose/reading';
import { formatGlucose, GLUCOSE_UNIT_LABELS } from '../../../domain/glucose/units';
import type { GlucoseUnit } from '../../../domain/settings/settings';
import { formatElapsedTime } from '../../../domain/time/formatDuration';
import { useTimeSelector } from '../../../hooks/useTime';

interface ReadingCardProps {
  reading: Reading;
  unit: GlucoseUnit;
  hasWarning: boolean;
}

export function ReadingCard({ reading, unit, hasWarning }: ReadingCardProps): ReactElement {
  const elapsedTime = useTimeSelector((now) => formatElapsedTime(reading.at, now));
  return (
    <HeroCard label="Latest reading">
      <View className="flex-row items-center gap-2">
        <View className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
          <AppText variant="hero" color="onHero" isTabular>
            {formatGlucose(reading.mgdl, unit)}
          </AppText>
          <AppText variant="large" weight="semibold" color="onHero">
            {GLUCOSE_UNIT_LABELS[unit]}
          </AppText>
        </View>
        <TrendArrow trend={reading.trend} color="onHero" size={30} />
      </View>
      <View className="h-px bg-heroOverlay" />
      <View className="flex-row flex-wrap items-center justify-between gap-2 pt-1">
        <View className="flex-row items-center gap-1.5">
          <Icon icon={Clock} color="onHero" size={15} />
          <AppText weight="medium" color="onHero" isTabular>
            {elapsedTime}
          </AppText>
        </View>
        <StatusPill
          isOnHero
          status={hasWarning ? 'warn' : 'pass'}
          label={hasWarning ? 'Not current' : 'Connected'}
        />
      </View>
    </HeroCard>
  );
}
