import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';

interface ModeButtonsProps {
  endLabel: string;
  confirmation: { title: string; message: string; cancelLabel: string };
}

/** The buttons that Night and Standby share: open the checklist, and end after a confirmation. */
export function ModeButtons({ endLabel, confirmation }: ModeButtonsProps): ReactElement {
  const { monitor } = useRuntime();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  function endMode(): void {
    setIsConfirmingEnd(false);
    monitor.endNight();
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        label="Checklist"
        variant="secondary"
        className="grow basis-32"
        onPress={() => router.navigate('/')}
      />
      <Button
        label={endLabel}
        variant="secondary"
        className="grow basis-32"
        onPress={() => setIsConfirmingEnd(true)}
      />
      <ConfirmSheet
        {...confirmation}
        isOpen={isConfirmingEnd}
        confirmLabel={endLabel}
        onConfirm={endMode}
        onClose={() => setIsConfirmingEnd(false)}
      />
    </View>
  );
}
