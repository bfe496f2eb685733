import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Link from 'lucide-react-native/icons/link';
import Ruler from 'lucide-react-native/icons/ruler';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../../components/Card';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { ListRow } from '../../../components/ListRow';
import type { GlucoseSource } from '../../../domain/glucose/source';
import { GLUCOSE_UNIT_CHOICES } from '../../../domain/glucose/units';
import { formatInsulinUnits } from '../../../domain/insulin/insulinUnits';
import { useHousehold } from '../../../hooks/useHousehold';
import { useRuntime } from '../../../hooks/useRuntime';
import { usePersonName, useSettings } from '../../../hooks/useSettings';
import { useSupplies } from '../../../hooks/useSupplies';
import { useSaveSettings } from '../hooks/useSaveSettings';

function describeSource(source: GlucoseSource | null): string {
  return source === null ? 'Not connected' : new URL(source.url).host;
}

function UnitRow(): ReactElement {
  const { unit } = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <View>
      <ListRow icon={Ruler} title="Glucose unit" detail="Thresholds keep their level" />
      <View className="px-4 pb-3.5">
        <ChoiceGroup
          accessibilityLabel="Glucose unit"
          choices={GLUCOSE_UNIT_CHOICES}
          value={unit}
          onChange={(selectedUnit) => saveSettings({ unit: selectedUnit })}
        />
      </View>
    </View>
  );
}

export function SetupCard(): ReactElement {
  const source = useStore(useRuntime().stores.settings, (state) => state.source);
  const isMember = useHousehold((state) => state.membership !== null);
  const { reservoirU } = useSupplies();
  const personName = usePersonName();
  const isPrimaryCarer = personName !== null;

  return (
    <Card header={{ title: 'Your setup', icon: House }}>
      <ListRow
        icon={Users}
        title="Household"
        detail={isMember ? 'The phones that share the night' : 'Add a second carer’s phone'}
        onPress={() => router.navigate('/household')}
      />
      <ListRow
        icon={Link}
        title="Glucose source"
        detail={isPrimaryCarer ? describeSource(source) : 'Watch readings on this phone too'}
        onPress={() => router.navigate(isPrimaryCarer ? '/source' : '/setup')}
      />
      {isPrimaryCarer && <UnitRow />}
      {isPrimaryCarer && (
        <ListRow
          icon={UserRound}
          title="Person and pump"
          detail={`${personName} · ${formatInsulinUnits(reservoirU)} reservoir`}
          onPress={() => router.navigate('/person')}
        />
      )}
    </Card>
  );
}
