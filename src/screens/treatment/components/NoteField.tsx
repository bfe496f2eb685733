import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, type TextInput } from 'react-native';

import { TextField } from '../../../components/TextField';
import type { TreatmentForm } from '../hooks/useTreatmentForm';

interface NoteFieldProps {
  form: TreatmentForm;
  /** Called when the keyboard has opened for this field, which it would otherwise cover. */
  onKeyboardShow: () => void;
}

export function NoteField({ form, onKeyboardShow }: NoteFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'note' });
  const inputRef = useRef<TextInput>(null);
  const handleKeyboardShow = useEffectEvent(() => {
    if (inputRef.current?.isFocused()) onKeyboardShow();
  });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return (
    <TextField
      ref={inputRef}
      label="Note"
      placeholder="Optional"
      returnKeyType="done"
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}
