import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, Ref } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { StatusPill } from '../../../components/StatusPill';
import type { CheckRow, FixAction } from '../../../domain/checklist/checkRow';
import type { ChecklistInput } from '../../../domain/checklist/evaluateChecklist';
import { use24HourClock } from '../../../hooks/useTime';
import { describeInsulinCard } from '../describeInsulinCard';
import { InsulinBar } from './InsulinBar';
import { RowButtons, type RowControls } from './RowButtons';

interface InsulinCardProps {
  ref: Ref<View>;
  row: CheckRow;
  input: ChecklistInput;
  controls: RowControls;
}

/** The insulin row, displayed as the hero card. "Update from pump" is offered in every state. */
export function InsulinCard({ ref, row, input, controls }: InsulinCardProps): ReactElement {
  const { insulinCount, settings } = input;
  const content = describeInsulinCard(input, use24HourClock());
  const fixActions = new Set<FixAction>(['updateInsulin']);
  if (row.status === 'fail' && row.fixAction !== null) fixActions.add(row.fixAction);

  return (
    <View ref={ref} className="gap-2.5">
      <HeroCard label={row.title}>
        <View
          accessible
          role="group"
          aria-label={`${row.title}: ${content.pill.label}. ${row.detail}`}
          className="gap-1"
        >
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <View className="flex-row items-baseline gap-1.5">
              <AppText variant="hero" color="onHero" isTabular>
                {content.amount}
              </AppText>
              <AppText variant="large" weight="semibold" color="onHero">
                U left
              </AppText>
            </View>
            <StatusPill {...content.pill} isOnHero />
          </View>
          <InsulinBar
            countU={insulinCount.status === 'known' ? insulinCount.countU : 0}
            minInsulinU={settings.minInsulinU}
            caption={content.margin}
          />
        </View>
        <Pressable
          role="button"
          accessibilityHint="Opens Pump & sensor"
          onPress={() => router.navigate('/pump')}
          className="mt-1 min-h-11 flex-row items-center gap-2 border-t border-heroOverlay pt-2.5 active:opacity-70"
        >
          <View className="flex-1">
            <AppText variant="detail" weight="semibold" color="onHero" isTabular>
              {content.calculation}
            </AppText>
            <AppText variant="detail" color="onHeroSecondary">
              Basal isn’t counted
            </AppText>
          </View>
          <Icon icon={ChevronRight} color="onHero" />
        </Pressable>
      </HeroCard>
      {row.hint !== null && (
        <AppText variant="detail" className="px-1 pt-0.5">
          {row.status === 'confirmed' ? 'You chose to continue anyway.' : row.hint}
        </AppText>
      )}
      <RowButtons row={row} fixActions={[...fixActions]} controls={controls} />
    </View>
  );
}
