import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DiscardSheet } from '../../../components/DiscardSheet';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TextField } from '../../../components/TextField';
import { useBackButton } from '../../../hooks/useBackButton';
import { useFormExit } from '../../../hooks/useFormExit';
import { useJoinForm } from '../hooks/useJoinForm';
import { FailureNotice } from './FailureNotice';
import { LabelField } from './LabelField';
import { PrivacyRow } from './PrivacyRow';
import { RemovedNotice } from './RemovedNotice';

const CODE_INPUT_STYLE = { textAlign: 'center', letterSpacing: 8, minHeight: 68 } as const;

export function JoinView({ onBack }: { onBack: () => void }): ReactElement {
  const { control, isDirty, isPending, failure, focusLabel, submitForm } = useJoinForm();
  const labelController = useController({ control, name: 'label' });
  const { requestExit, discardSheetProps } = useFormExit(isDirty, onBack);
  useBackButton(requestExit);

  return (
    <Screen
      footer={
        <>
          <FailureNotice failure={failure} />
          <Button
            label={isPending ? 'Joining…' : 'Join household'}
            isLoading={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenHeader subtitle="Share the night" title="Join a household" onBack={requestExit} />
      <RemovedNotice />
      <Controller
        control={control}
        name="code"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Invite code"
            variant="title"
            style={CODE_INPUT_STYLE}
            placeholder="······"
            hint="On the other phone, open Settings, then Household."
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={focusLabel}
          />
        )}
      />
      <LabelField controller={labelController} onSubmit={submitForm} />
      <Card className="mt-1.5">
        <ListRow
          icon={BellRing}
          title="You’re the backup"
          detail="In a night or on standby, this phone rings if an alert goes unanswered"
        />
        <PrivacyRow />
      </Card>
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
