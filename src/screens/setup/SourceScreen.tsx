import type { ReactElement } from 'react';

import { DiscardSheet } from '../../components/DiscardSheet';
import { navigateBack } from '../../components/navigation';
import { Notice } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/toast';
import { useFormExit } from '../../hooks/useFormExit';
import { useMonitorMode } from '../../hooks/useMonitorMode';
import { useRuntime } from '../../hooks/useRuntime';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useSettings } from '../../hooks/useSettings';
import { SourceFormScreen } from './components/SourceFormScreen';
import { type ConnectedSource, useSourceForm } from './hooks/useSourceForm';

export function SourceScreen(): ReactElement {
  const { stores } = useRuntime();
  const { unit } = useSettings();
  const isMonitoring = useMonitorMode() === 'monitoring';
  const form = useSourceForm();
  const { status, runSave } = useSaveAction();
  const { requestExit, discardSheetProps } = useFormExit(form.isDirty);

  async function saveSource({ source, token }: ConnectedSource): Promise<void> {
    await stores.settings.getState().saveSource(source, token);
    showToast('Glucose source saved');
    navigateBack();
  }

  return (
    <>
      <SourceFormScreen
        header={
          <ScreenHeader
            title="Glucose source"
            subtitle="Where readings come from"
            onBack={requestExit}
          />
        }
        form={form}
        unit={unit}
        saveLabel="Save"
        saveStatus={status}
        onSave={(source) => void runSave(() => saveSource(source))}
      >
        {isMonitoring && (
          <Notice
            status="info"
            title="Alarms stay on"
            detail="Tonight’s readings come from the current source until you save."
          />
        )}
      </SourceFormScreen>
      <DiscardSheet {...discardSheetProps} />
    </>
  );
}
