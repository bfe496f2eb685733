import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { PumpChangeSheet } from '../../components/supplies/PumpChangeSheet';
import { UpdateFromPumpSheet } from '../../components/supplies/UpdateFromPumpSheet';
import { useRecordSensorChange } from '../../components/supplies/useRecordSensorChange';
import { useInsulinCount } from '../../hooks/useInsulinCount';
import { usePersonName } from '../../hooks/useSettings';
import { ChangeDatesCard } from './components/ChangeDatesCard';
import { ChangeDateSheet } from './components/ChangeDateSheet';
import { ChangeDueCard } from './components/ChangeDueCard';
import { InsulinCalculationCard } from './components/InsulinCalculationCard';
import { UnknownCountCard } from './components/UnknownCountCard';

type SheetName = 'pumpReading' | 'pumpChange' | 'pumpDate' | 'sensorDate';

export function PumpScreen(): ReactElement {
  const personName = usePersonName();
  const count = useInsulinCount();
  const recordSensorChange = useRecordSensorChange();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  function openPumpReading(): void {
    setOpenSheet('pumpReading');
  }

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <Screen>
      <ScreenHeader title="Pump & sensor" subtitle={personName ?? undefined} />
      {count.status === 'known' ? (
        <InsulinCalculationCard
          key={count.snapshot.id}
          count={count}
          onUpdateFromPump={openPumpReading}
        />
      ) : (
        <UnknownCountCard cause={count.status} onUpdateFromPump={openPumpReading} />
      )}
      <View className="flex-row flex-wrap gap-3">
        <ChangeDueCard
          kind="sensor"
          onChangedNow={recordSensorChange}
          onEditDate={() => setOpenSheet('sensorDate')}
        />
        <ChangeDueCard
          kind="pump"
          onChangedNow={() => setOpenSheet('pumpChange')}
          onEditDate={() => setOpenSheet('pumpDate')}
        />
      </View>
      <ChangeDatesCard onEditDate={(kind) => setOpenSheet(`${kind}Date`)} />

      <UpdateFromPumpSheet isOpen={openSheet === 'pumpReading'} onClose={closeSheet} />
      <PumpChangeSheet isOpen={openSheet === 'pumpChange'} onClose={closeSheet} />
      <ChangeDateSheet kind="sensor" isOpen={openSheet === 'sensorDate'} onClose={closeSheet} />
      <ChangeDateSheet kind="pump" isOpen={openSheet === 'pumpDate'} onClose={closeSheet} />
    </Screen>
  );
}
