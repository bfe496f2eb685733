import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import type { SourceForm } from '../hooks/useSourceForm';

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'go',
} as const;

export function SourceFieldGroup({ form }: { form: SourceForm }): ReactElement {
  const [isTokenVisible, setIsTokenVisible] = useState(false);
  const rules = { onChange: form.resetTest };

  return (
    <View className="gap-4">
      <Controller
        control={form.control}
        name="url"
        rules={rules}
        render={({ field, fieldState }) => (
          <TextField
            {...VERBATIM_INPUT_PROPS}
            ref={field.ref}
            label="Source address"
            placeholder="https://"
            hint="Your Nightscout site, or another glucose source."
            icon={Link}
            inputMode="url"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={form.runTest}
          />
        )}
      />
      <Controller
        control={form.control}
        name="token"
        rules={rules}
        render={({ field, fieldState }) => (
          <TextField
            {...VERBATIM_INPUT_PROPS}
            ref={field.ref}
            label="Read token"
            placeholder="If your source has one"
            hint="Kept in this phone’s secure storage."
            icon={KeyRound}
            secureTextEntry={!isTokenVisible}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={form.runTest}
            trailing={
              <IconButton
                icon={isTokenVisible ? EyeOff : Eye}
                iconSize={20}
                accessibilityLabel={isTokenVisible ? 'Hide token' : 'Show token'}
                onPress={() => setIsTokenVisible(!isTokenVisible)}
                className="-mr-3"
              />
            }
          />
        )}
      />
    </View>
  );
}
