import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Droplets from 'lucide-react-native/icons/droplets';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import type { SupplyKind } from '../../../domain/supplies/supplies';
import { useDayAndTimeFormat } from '../../../hooks/useDayAndTimeFormat';
import { useSupplies } from '../../../hooks/useSupplies';

const ROWS = [
  { kind: 'sensor', title: 'Last sensor change', icon: Radio },
  { kind: 'pump', title: 'Last pump or site change', icon: Droplets },
] as const;

interface ChangeDatesCardProps {
  onEditDate: (kind: SupplyKind) => void;
}

export function ChangeDatesCard({ onEditDate }: ChangeDatesCardProps): ReactElement {
  const supplies = useSupplies();
  const formatTime = useDayAndTimeFormat();

  return (
    <Card header={{ title: 'Change dates', icon: CalendarDays }}>
      {ROWS.map(({ kind, title, icon }) => {
        const changedAt = supplies[`${kind}ChangedAt`];
        const intervalDays = supplies[`${kind}Days`];
        const dateText = changedAt === null ? 'Add the date' : formatTime(changedAt);
        const intervalText = intervalDays === 1 ? 'every day' : `every ${intervalDays} days`;
        return (
          <ListRow
            key={kind}
            icon={icon}
            title={title}
            detail={`${dateText} · ${intervalText}`}
            onPress={() => onEditDate(kind)}
          />
        );
      })}
    </Card>
  );
}
