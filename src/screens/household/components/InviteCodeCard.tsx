import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { showToast } from '../../../components/toast';
import { useRuntime } from '../../../hooks/useRuntime';

export function InviteCodeCard({ code }: { code: string }): ReactElement {
  const { system } = useRuntime().services;
  const characters = Array.from(code);

  function shareCode(): void {
    system
      .shareText(`Join my household in Emberwatch with this invite code: ${code}`)
      .catch(() => showToast('Couldn’t open sharing. Type the code on the other phone instead.'));
  }

  return (
    <HeroCard label="Invite code">
      <View
        accessible
        role="img"
        aria-label={`Invite code ${characters.join(' ')}`}
        className="mt-1 flex-row gap-1.5"
      >
        {characters.map((character, index) => (
          <View
            key={index}
            className="min-h-[58px] flex-1 items-center justify-center rounded-tile bg-heroOverlay"
          >
            <AppText variant="title" color="onHero" maxFontSizeMultiplier={1.1}>
              {character}
            </AppText>
          </View>
        ))}
      </View>
      <View className="-mb-1 flex-row items-center gap-3">
        <AppText variant="detail" weight="medium" color="onHero" className="flex-1">
          Enter it on the other phone
        </AppText>
        <Pressable
          role="button"
          aria-label="Share the invite code"
          onPress={shareCode}
          className="min-h-11 justify-center active:opacity-70"
        >
          <View className="flex-row items-center gap-1.5 rounded-full bg-heroOverlay px-3.5 py-[7px]">
            <Icon icon={Share2} color="onHero" size={14} />
            <AppText variant="detail" weight="bold" color="onHero">
              Share
            </AppText>
          </View>
        </Pressable>
      </View>
    </HeroCard>
  );
}
