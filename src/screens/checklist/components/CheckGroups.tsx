import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import type { CheckGroup, CheckRow } from '../../../domain/checklist/checkRow';
import type { RegisterRow } from '../hooks/useRowScroll';
import { CheckRowItem } from './CheckRowItem';
import type { RowControls } from './RowButtons';

const GROUP_HEADERS: { group: CheckGroup; title: string; icon: LucideIcon }[] = [
  { group: 'phones', title: 'Phones', icon: Smartphone },
  { group: 'supplies', title: 'Pump and sensor', icon: Droplets },
  { group: 'monitoring', title: 'Through the night', icon: Moon },
];

interface CheckGroupsProps {
  rows: readonly CheckRow[];
  controls: RowControls;
  registerRow: RegisterRow;
  onTestSound: () => void;
}

/** One card per group of rows. Test sound is always offered, by a row's fix or below the phones. */
export function CheckGroups({
  rows,
  controls,
  registerRow,
  onTestSound,
}: CheckGroupsProps): ReactElement[] {
  const isTestSoundInRow = rows.some(({ fixAction }) => fixAction === 'testSound');

  return GROUP_HEADERS.filter(({ group }) => rows.some((row) => row.group === group)).map(
    ({ group, ...header }) => (
      <Card key={group} header={header}>
        {rows
          .filter((row) => row.group === group)
          .map((row) => (
            <CheckRowItem key={row.key} ref={registerRow(row.key)} row={row} controls={controls} />
          ))}
        {group === 'phones' && !isTestSoundInRow && (
          <ListRow
            icon={Play}
            title="Test sound"
            detail="Hear the alarm on this phone"
            onPress={onTestSound}
          />
        )}
      </Card>
    ),
  );
}
