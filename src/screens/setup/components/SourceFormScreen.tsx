import { type ReactElement, type ReactNode, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SAVE_FAILED_MESSAGE } from '../../../components/toast';
import type { GlucoseUnit } from '../../../domain/settings/settings';
import type { SaveStatus } from '../../../hooks/useSaveAction';
import type { ConnectedSource, SourceForm } from '../hooks/useSourceForm';
import { SourceFieldGroup } from './SourceFieldGroup';
import { SourceTestResult } from './SourceTestResult';

interface SourceActionsProps {
  form: SourceForm;
  saveLabel: string;
  saveStatus: SaveStatus;
  onSave: (connectedSource: ConnectedSource) => void;
}

/** Only a source that answered can be saved. A warning does not block: a sensor may be warming up. */
function SourceActions({ form, saveLabel, saveStatus, onSave }: SourceActionsProps): ReactElement {
  const { test, runTest } = form;
  if (test.status !== 'connected') {
    const label = { untested: 'Test connection', testing: 'Testing…', failed: 'Test again' };
    const isTesting = test.status === 'testing';
    return <Button label={label[test.status]} isLoading={isTesting} onPress={runTest} />;
  }

  const saveProps = { isLoading: saveStatus === 'saving', onPress: () => onSave(test) };
  if (test.warning === null) return <Button label={saveLabel} {...saveProps} />;
  return (
    <>
      <Button label={`${saveLabel} anyway`} variant="secondary" {...saveProps} />
      <Button label="Test again" onPress={runTest} />
    </>
  );
}

interface SourceFormScreenProps extends SourceActionsProps {
  header: ReactNode;
  unit: GlucoseUnit;
  /** Further fields, shown between the token and the test result. */
  children?: ReactNode;
}

export function SourceFormScreen({
  header,
  unit,
  children,
  ...actionProps
}: SourceFormScreenProps): ReactElement {
  const { form, saveStatus } = actionProps;
  const { status } = form.test;
  const scrollViewRef = useRef<ScrollView>(null);

  // On a small screen the result is below the fold.
  function revealResult(): void {
    if (status !== 'untested') scrollViewRef.current?.scrollToEnd();
  }

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      footer={
        <>
          {saveStatus === 'failed' && <Notice status="fail" title={SAVE_FAILED_MESSAGE} />}
          <SourceActions {...actionProps} />
        </>
      }
    >
      {header}
      <SourceFieldGroup form={form} />
      {children}
      <View key={status} className="gap-3.5 pt-1.5" onLayout={revealResult}>
        <SourceTestResult test={form.test} unit={unit} />
      </View>
    </Screen>
  );
}
