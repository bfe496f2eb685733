import type { LucideIcon } from 'lucide-react-native';
import Ear from 'lucide-react-native/icons/ear';
import Headphones from 'lucide-react-native/icons/headphones';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Sheet, SheetBody } from '../../../components/Sheet';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { TestSound } from '../hooks/useTestSound';

const CONTENT: Record<TestSound['status'], { icon: LucideIcon; title: string; body: string }> = {
  playing: {
    icon: Volume2,
    title: 'Playing the alarm tone',
    body: 'It plays for a few seconds, at the volume that this phone is set to now.',
  },
  played: {
    icon: Ear,
    title: 'Did it come from this phone’s own speaker?',
    body: 'If it came from headphones or a Bluetooth speaker, tonight’s alarm will too.',
  },
  notHeard: {
    icon: Headphones,
    title: 'Bring the sound back to this phone',
    body: 'Unplug headphones, disconnect Bluetooth speakers and earbuds, and turn the volume up.',
  },
  failed: {
    icon: VolumeX,
    title: 'The sound didn’t play',
    body: 'End any call and try again. If it still fails, restart Emberwatch before you rely on it.',
  },
};

function TestSoundButtons({ testSound }: { testSound: TestSound }): ReactElement {
  const { status, playSound, confirmHeard, reportNotHeard } = testSound;
  if (status === 'played') {
    return (
      <>
        <Button label="I heard it" onPress={confirmHeard} />
        <Button label="No, or not from this phone" variant="secondary" onPress={reportNotHeard} />
      </>
    );
  }
  const isPlaying = status === 'playing';
  return (
    <Button
      label={isPlaying ? 'Playing…' : 'Play again'}
      variant={isPlaying ? 'secondary' : 'primary'}
      isLoading={isPlaying}
      onPress={playSound}
    />
  );
}

export function TestSoundSheet({ testSound }: { testSound: TestSound }): ReactElement {
  const { isOpen, status, closeSheet } = testSound;
  const { icon, title, body } = CONTENT[status];
  useAnnouncement(isOpen && status !== 'playing' ? title : undefined);

  return (
    <Sheet isOpen={isOpen} title="Test sound" onClose={closeSheet}>
      <SheetBody footer={<TestSoundButtons testSound={testSound} />}>
        <View className="items-center gap-2 pb-1">
          <View className="mb-1 rounded-full bg-tint p-3.5">
            <View className="rounded-full bg-buttonFill p-5">
              <Icon icon={icon} color="buttonText" size={32} />
            </View>
          </View>
          <AppText variant="large" weight="bold" className="text-center">
            {title}
          </AppText>
          <AppText color="textSecondary" className="text-center">
            {body}
          </AppText>
        </View>
      </SheetBody>
    </Sheet>
  );
}
