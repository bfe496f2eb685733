import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { STATUS_APPEARANCES } from '../../../components/statusAppearance';
import { formatDueDuration, getChangeDue } from '../../../domain/supplies/changeDue';
import type { SupplyKind } from '../../../domain/supplies/supplies';
import { DAY_MS, MINUTE_MS } from '../../../domain/time/durations';
import { formatDayAndTime } from '../../../domain/time/localTime';
import { useSupplies } from '../../../hooks/useSupplies';
import { use24HourClock, useNow } from '../../../hooks/useTime';
import { SUPPLY_LABELS } from '../supplyLabels';
import { ProgressRing } from './ProgressRing';

/** Scaled by the system text size, so that the two cards stack when the text is large. */
const MIN_WIDTH_PX = 130;
const DUE_STATUSES = { notDue: 'pass', dueSoon: 'warn', overdue: 'fail' } as const;

interface ChangeDueCardProps {
  kind: SupplyKind;
  onChangedNow: () => void;
  onEditDate: () => void;
}

export function ChangeDueCard({
  kind,
  onChangedNow,
  onEditDate,
}: ChangeDueCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View className="grow" style={{ flexBasis: MIN_WIDTH_PX * fontScale }}>
      <Card className="grow">
        <View className="grow justify-between gap-2 p-2.5">
          <Pressable
            role="button"
            accessibilityHint="Edits the change date"
            onPress={onEditDate}
            className="items-center gap-1.5 active:opacity-60"
          >
            <ChangeDueSummary kind={kind} />
          </Pressable>
          <Button
            label="Changed now"
            accessibilityLabel={`${SUPPLY_LABELS[kind]} changed now`}
            variant="secondary"
            size="small"
            onPress={onChangedNow}
          />
        </View>
      </Card>
    </View>
  );
}

function ChangeDueSummary({ kind }: { kind: SupplyKind }): ReactElement {
  const supplies = useSupplies();
  const now = useNow(MINUTE_MS);
  const uses24HourClock = use24HourClock();
  const intervalDays = supplies[`${kind}Days`];
  const due = getChangeDue(supplies[`${kind}ChangedAt`], intervalDays, now);

  if (due.status === 'noDate') {
    return (
      <>
        <AppText weight="bold">{SUPPLY_LABELS[kind]}</AppText>
        <ProgressRing fraction={0} color="border">
          <Icon icon={CalendarPlus} size={26} strokeWidth={1.75} />
        </ProgressRing>
        <AppText variant="detail" color="textSecondary" className="text-center">
          No change date yet
        </AppText>
      </>
    );
  }

  const { icon, color } = STATUS_APPEARANCES[DUE_STATUSES[due.status]];
  const isOverdue = due.status === 'overdue';
  const fraction = isOverdue ? 1 : Math.min(1, due.remainingMs / (intervalDays * DAY_MS));
  return (
    <>
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} color={color} size={16} />
        <AppText weight="bold">{SUPPLY_LABELS[kind]}</AppText>
      </View>
      <ProgressRing fraction={fraction} color={color}>
        <AppText variant="heading" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {formatDueDuration(due.remainingMs)}
        </AppText>
        <AppText variant="caption" color={isOverdue ? color : 'textSecondary'}>
          {isOverdue ? 'overdue' : 'left'}
        </AppText>
      </ProgressRing>
      <AppText
        variant="detail"
        color={due.status === 'notDue' ? 'textSecondary' : color}
        className="text-center"
      >
        {`${isOverdue ? 'Was due' : 'Due'} ${formatDayAndTime(due.dueAt, now, uses24HourClock)}`}
      </AppText>
    </>
  );
}
