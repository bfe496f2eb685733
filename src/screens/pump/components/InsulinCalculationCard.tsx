import Syringe from 'lucide-react-native/icons/syringe';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { getBackdatedDoses, type KnownInsulinCount } from '../../../domain/insulin/insulinCount';
import { getSnapshotStatus } from '../../../domain/insulin/insulinSufficiency';
import { formatInsulinUnits, subtractInsulin } from '../../../domain/insulin/insulinUnits';
import { MINUTE_MS } from '../../../domain/time/durations';
import { formatElapsedTime } from '../../../domain/time/formatDuration';
import { useDayAndTimeFormat } from '../../../hooks/useDayAndTimeFormat';
import { useRuntime } from '../../../hooks/useRuntime';
import { useNow } from '../../../hooks/useTime';
import { CountTotalRow } from './CountTotalRow';
import { DoseRow } from './DoseRow';

const INITIAL_LINE_COUNT = 4;
const LINES_PER_PAGE = 20;

interface InsulinCalculationCardProps {
  count: KnownInsulinCount;
  onUpdateFromPump: () => void;
}

/** Shows the snapshot, each counted dose and the result. The oldest doses start as one subtotal. */
export function InsulinCalculationCard({
  count,
  onUpdateFromPump,
}: InsulinCalculationCardProps): ReactElement {
  const { snapshot, lines } = count;
  const now = useNow(MINUTE_MS);
  const formatTime = useDayAndTimeFormat();
  const treatments = useStore(useRuntime().stores.treatments, (state) => state.treatments);
  const [maxLineCount, setMaxLineCount] = useState(INITIAL_LINE_COUNT);

  const snapshotStatus = getSnapshotStatus(snapshot, now);
  const elapsedText = formatElapsedTime(snapshot.enteredAt, now);
  // The subtotal takes a line itself, so it always stands for at least two doses.
  const collapsedLineCount = lines.length > maxLineCount ? lines.length - maxLineCount + 1 : 0;
  const lastCollapsedLine = lines[collapsedLineCount - 1];

  return (
    <Card header={{ title: 'Insulin count', icon: Syringe }}>
      <ListRow
        title={snapshot.origin === 'pumpChange' ? 'Pump filled' : 'Pump showed'}
        detail={`${formatTime(snapshot.enteredAt)} · ${elapsedText}`}
        trailing={
          // The padding aligns the amount with those of the dose rows, which end in a chevron.
          <AppText weight="bold" isTabular className={lines.length > 0 ? 'pr-[22px]' : 'pr-0'}>
            {formatInsulinUnits(snapshot.insulinU)}
          </AppText>
        }
      />
      {getBackdatedDoses(treatments, snapshot).map((dose) => (
        <DoseRow key={dose.id} dose={dose} remainingU={null} />
      ))}
      {lastCollapsedLine && (
        <ListRow
          title={`${collapsedLineCount} earlier doses`}
          detail="Tap to see each one"
          trailing={
            <AppText weight="bold" isTabular>
              {formatInsulinUnits(subtractInsulin(lastCollapsedLine.remainingU, snapshot.insulinU))}
            </AppText>
          }
          onPress={() => setMaxLineCount(maxLineCount + LINES_PER_PAGE)}
        />
      )}
      {lines.slice(collapsedLineCount).map(({ dose, remainingU }) => (
        <DoseRow key={dose.id} dose={dose} remainingU={remainingU} />
      ))}
      <CountTotalRow count={count} now={now} />
      <View className="gap-2 px-4 pb-3.5 pt-2.5">
        {count.countU < 0 && (
          <AppText variant="detail" weight="semibold">
            Tap a mistyped dose to correct it, or enter what the pump shows.
          </AppText>
        )}
        {snapshotStatus !== 'recent' && (
          <Notice
            status={snapshotStatus === 'old' ? 'warn' : 'fail'}
            title={`Pump last read ${elapsedText}`}
            detail="Basal has been running since, so the pump holds less than this count."
          />
        )}
        <AppText variant="detail" color="textSecondary">
          Counts doses logged on this phone, not basal.
        </AppText>
        <Button label="Update from pump" size="small" onPress={onUpdateFromPump} />
      </View>
    </Card>
  );
}
