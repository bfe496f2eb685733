import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';

import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { NumberField } from '../../../components/NumberField';
import { SaveButton } from '../../../components/SaveButton';
import { Sheet, SheetBody } from '../../../components/Sheet';
import {
  createSettingInput,
  formatSetting,
  type NumericSettingKey,
} from '../../../domain/settings/numericSettings';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useSettingContext } from '../hooks/useSettingContext';
import { SETTING_TEXTS } from '../settingTexts';

interface NumericSettingFormProps {
  settingKey: NumericSettingKey;
  onSaved: () => void;
}

function NumericSettingForm({ settingKey, onSaved }: NumericSettingFormProps): ReactElement {
  const { saveSettings } = useRuntime().stores.settings.getState();
  const { status, runSave } = useSaveAction();
  const input = createSettingInput(settingKey, useSettingContext());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: input.schema })),
    defaultValues: { value: input.initialText },
  });
  const { field, fieldState } = useController({ control, name: 'value' });
  const { title, explanation } = SETTING_TEXTS[settingKey];

  const submitForm = handleSubmit(({ value }) =>
    runSave(() => saveSettings({ [settingKey]: value }).then(onSaved)),
  );

  return (
    <SheetBody
      isDirty={fieldState.isDirty}
      footer={<SaveButton status={status} onPress={() => void submitForm()} />}
    >
      <NumberField
        label={`${title} value`}
        unit={input.unitLabel}
        hint={`From ${input.rangeText}.`}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        onStep={(direction) => field.onChange(input.stepText(field.value, direction))}
      />
      <AppText color="textSecondary">{explanation}</AppText>
    </SheetBody>
  );
}

/** Shows a numeric setting, and opens its editor when pressed. */
export function NumericSettingRow({ settingKey }: { settingKey: NumericSettingKey }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const value = formatSetting(settingKey, useSettingContext());
  const { icon, title, detail } = SETTING_TEXTS[settingKey];
  const closeEditor = (): void => setIsEditing(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        detail={detail}
        value={value}
        onPress={() => setIsEditing(true)}
      />
      <Sheet isOpen={isEditing} title={title} onClose={closeEditor}>
        <NumericSettingForm settingKey={settingKey} onSaved={closeEditor} />
      </Sheet>
    </>
  );
}
