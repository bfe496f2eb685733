import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard, View, type ScrollView } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DiscardSheet } from '../../../components/DiscardSheet';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { SnoozeBanner } from '../../../components/night/SnoozeBanner';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SAVE_FAILED_MESSAGE } from '../../../components/toast';
import type { Treatment } from '../../../domain/treatments/treatment';
import type { TreatmentFormValues } from '../../../domain/treatments/treatmentForm';
import { useFormExit } from '../../../hooks/useFormExit';
import { useTreatmentActions } from '../hooks/useTreatmentActions';
import { useTreatmentForm } from '../hooks/useTreatmentForm';
import { AmountFields } from './AmountFields';
import { InsulinPreview } from './InsulinPreview';
import { NoteField } from './NoteField';
import { TimeField } from './TimeField';

/** Edits `original`, or logs a new treatment when it is null. */
export function TreatmentEditor({ original }: { original: Treatment | null }): ReactElement {
  const form = useTreatmentForm(original);
  const actions = useTreatmentActions(original);
  const { requestExit, discardSheetProps } = useFormExit(form.formState.isDirty);
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToError(errors: FieldErrors<TreatmentFormValues>): void {
    if (errors.amount) scrollViewRef.current?.scrollTo({ y: 0 });
    else scrollViewRef.current?.scrollToEnd();
  }

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit(actions.submitTreatment, scrollToError)();
  }

  function closeForm(): void {
    Keyboard.dismiss();
    requestExit();
  }

  const footer = (
    <>
      {actions.saveStatus === 'failed' && <Notice status="fail" title={SAVE_FAILED_MESSAGE} />}
      <View className="flex-row flex-wrap gap-2.5">
        {original && (
          <Button
            label="Delete"
            variant="secondary"
            size="large"
            icon={Trash2}
            className="grow"
            onPress={() => actions.deleteTreatment(original)}
          />
        )}
        <Button
          label="Save"
          size="large"
          className="grow-[4]"
          isLoading={actions.saveStatus === 'saving'}
          onPress={submitForm}
        />
      </View>
    </>
  );

  return (
    <Screen footer={footer} scrollViewRef={scrollViewRef}>
      <ScreenHeader
        title={original ? 'Edit treatment' : 'Log treatment'}
        trailing={
          <IconButton
            icon={X}
            accessibilityLabel="Close"
            className="-my-1 -mr-2.5"
            onPress={closeForm}
          />
        }
      />
      <SnoozeBanner />
      <AmountFields form={form} />
      <InsulinPreview form={form} original={original} buildDraft={actions.buildDraft} />
      <TimeField form={form} isEditing={original !== null} />
      <NoteField form={form} onKeyboardShow={() => scrollViewRef.current?.scrollToEnd()} />
      <View className="flex-row gap-2">
        <Icon icon={Smartphone} color="textSecondary" size={16} />
        <AppText variant="detail" color="textSecondary" className="flex-1">
          Treatments stay on this phone. Tell any other carer what you’ve given.
        </AppText>
      </View>
      {actions.doseConfirmation && (
        <ConfirmSheet {...actions.doseConfirmation} isOpen cancelLabel="Go back" />
      )}
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}
