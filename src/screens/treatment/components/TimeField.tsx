import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { type Choice, ChoiceGroup } from '../../../components/ChoiceGroup';
import { DateTimeField } from '../../../components/DateTimeField';
import { Field } from '../../../components/Field';
import { MINUTE_MS } from '../../../domain/time/durations';
import { resolveTreatmentTime, type TreatmentTime } from '../../../domain/treatments/treatmentForm';
import { useDayAndTimeFormat } from '../../../hooks/useDayAndTimeFormat';
import { useNow } from '../../../hooks/useTime';
import type { TreatmentForm } from '../hooks/useTreatmentForm';

/** A number is the minutes before the moment of saving. */
type TimeChoice = number | 'exact';

const TIME_CHOICES: Choice<TimeChoice>[] = [
  { value: 0, label: 'Now' },
  { value: 5, label: '5 min ago' },
  { value: 15, label: '15 min ago' },
  { value: 'exact', label: 'Earlier…' },
];

interface TimeFieldProps {
  form: TreatmentForm;
  /** An edit shows only the picker, which starts closed. */
  isEditing: boolean;
}

export function TimeField({ form, isEditing }: TimeFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'time' });
  const now = useNow(MINUTE_MS);
  const formatTime = useDayAndTimeFormat();
  const time = field.value;

  function changeTime(nextTime: TreatmentTime): void {
    field.onChange(nextTime);
    // Android's time dialog has no maximum, so a future time is reported at once.
    void form.trigger('time');
  }

  function selectChoice(choice: TimeChoice): void {
    if (choice === 'exact') changeTime({ kind: 'exact', at: resolveTreatmentTime(time, now) });
    else changeTime({ kind: 'relative', minutesAgo: choice });
  }

  return (
    <>
      {!isEditing && (
        <Field label="When">
          <ChoiceGroup
            accessibilityLabel="When"
            choices={TIME_CHOICES}
            value={time.kind === 'exact' ? 'exact' : time.minutesAgo}
            onChange={selectChoice}
          />
        </Field>
      )}
      {time.kind === 'exact' && (
        <DateTimeField
          label="Given at"
          mode="datetime"
          value={time.at}
          valueText={formatTime(time.at)}
          maximumValue={now}
          error={fieldState.error?.message}
          isInitiallyOpen={!isEditing}
          onChange={(at) => changeTime({ kind: 'exact', at })}
        />
      )}
    </>
  );
}
