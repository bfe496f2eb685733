import MoonStar from 'lucide-react-native/icons/moon-star';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/DateTimeField';
import { ListRow } from '../../../components/ListRow';
import { SaveButton } from '../../../components/SaveButton';
import { Sheet, SheetBody } from '../../../components/Sheet';
import { DEFAULT_SETTINGS, type Settings } from '../../../domain/settings/settings';
import { formatMinuteOfDay } from '../../../domain/time/localTime';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useSettings } from '../../../hooks/useSettings';
import { use24HourClock } from '../../../hooks/useTime';

function hasQuietHours(settings: Settings): boolean {
  return settings.quietStartMinuteOfDay !== settings.quietEndMinuteOfDay;
}

interface TimeOfDayFieldProps {
  label: string;
  minuteOfDay: number;
  error?: string;
  onChange: (minuteOfDay: number) => void;
}

function TimeOfDayField({ minuteOfDay, onChange, ...props }: TimeOfDayFieldProps): ReactElement {
  // The picker needs a date. No time zone changes its offset on this one, so every time exists.
  const value = new Date(2025, 0, 15, 0, minuteOfDay).getTime();
  return (
    <DateTimeField
      {...props}
      mode="time"
      value={value}
      valueText={formatMinuteOfDay(minuteOfDay, use24HourClock())}
      onChange={(at) => onChange(new Date(at).getHours() * 60 + new Date(at).getMinutes())}
    />
  );
}

function QuietHoursForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const { saveSettings } = useRuntime().stores.settings.getState();
  const settings = useSettings();
  const initialSettings = hasQuietHours(settings) ? settings : DEFAULT_SETTINGS;
  const [startMinute, setStartMinute] = useState(initialSettings.quietStartMinuteOfDay);
  const [endMinute, setEndMinute] = useState(initialSettings.quietEndMinuteOfDay);
  const { status, runSave } = useSaveAction();
  const isEmptyRange = startMinute === endMinute;
  const isDirty =
    startMinute !== initialSettings.quietStartMinuteOfDay ||
    endMinute !== initialSettings.quietEndMinuteOfDay;

  function saveRange(quietStartMinuteOfDay: number, quietEndMinuteOfDay: number): void {
    void runSave(() => saveSettings({ quietStartMinuteOfDay, quietEndMinuteOfDay }).then(onSaved));
  }

  function submitForm(): void {
    if (!isEmptyRange) saveRange(startMinute, endMinute);
  }

  return (
    <SheetBody
      isDirty={isDirty}
      footer={
        <>
          <SaveButton status={status} onPress={submitForm} />
          {hasQuietHours(settings) && (
            <Button label="Turn off" variant="secondary" onPress={() => saveRange(0, 0)} />
          )}
        </>
      }
    >
      <AppText color="textSecondary">
        In these hours, a high wakes you only once it has lasted 30 min. Lows and stale data are
        never delayed.
      </AppText>
      <TimeOfDayField label="From" minuteOfDay={startMinute} onChange={setStartMinute} />
      <TimeOfDayField
        label="Until"
        minuteOfDay={endMinute}
        error={isEmptyRange ? 'Choose a different time from the start.' : undefined}
        onChange={setEndMinute}
      />
    </SheetBody>
  );
}

export function QuietHoursRow(): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const settings = useSettings();
  const uses24HourClock = use24HourClock();
  const rangeText = [settings.quietStartMinuteOfDay, settings.quietEndMinuteOfDay]
    .map((minuteOfDay) => formatMinuteOfDay(minuteOfDay, uses24HourClock))
    .join(' to ');
  const closeEditor = (): void => setIsEditing(false);

  return (
    <>
      <ListRow
        icon={MoonStar}
        title="Quiet hours"
        detail="Highs wait 30 min"
        value={hasQuietHours(settings) ? rangeText : 'Off'}
        onPress={() => setIsEditing(true)}
      />
      <Sheet isOpen={isEditing} title="Quiet hours" onClose={closeEditor}>
        <QuietHoursForm onSaved={closeEditor} />
      </Sheet>
    </>
  );
}
