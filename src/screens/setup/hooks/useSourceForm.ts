import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { EMPTY_READING_BUFFER, mergeReadings } from '../../../domain/glucose/mergeReadings';
import type { Reading } from '../../../domain/glucose/reading';
import type { GlucoseSource, SourceFailure } from '../../../domain/glucose/source';
import { type SourceInput, sourceInputSchema } from '../../../domain/glucose/sourceInput';
import { useRuntime } from '../../../hooks/useRuntime';
import type { DetectSourceResult } from '../../../services/glucoseSourceClient';
import { getReadingsWarning, type SourceMessage } from '../describeSourceTest';

export interface ConnectedSource {
  status: 'connected';
  source: GlucoseSource;
  token: string;
  reading: Reading | undefined;
  warning: SourceMessage | null;
}

export type SourceTest =
  | { status: 'untested' }
  | { status: 'testing' }
  | { status: 'failed'; failure: SourceFailure }
  | ConnectedSource;

export interface SourceForm {
  control: Control<SourceInput>;
  isDirty: boolean;
  test: SourceTest;
  /** Validates the fields, then fetches once. */
  runTest: () => void;
  /** Call on every edit. Discards the result of the last test, including one still running. */
  resetTest: () => void;
}

/** Prefills the stored source and token, if any. */
export function useSourceForm(): SourceForm {
  const { services, stores } = useRuntime();
  const { source: storedSource, sourceToken } = useStore(stores.settings);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(sourceInputSchema),
    defaultValues: { url: storedSource?.url ?? '', token: sourceToken },
  });
  const [test, setTest] = useState<SourceTest>({ status: 'untested' });
  const currentTestId = useRef(0);

  async function fetchSource({ url, token }: SourceInput): Promise<DetectSourceResult> {
    // A stored Nightscout URL omits the entries path, which detection can depend on.
    if (storedSource?.kind !== 'nightscout' || storedSource.url !== url) {
      return services.glucoseSource.detectSource(url, token);
    }
    const result = await services.glucoseSource.fetchReadings(storedSource, token);
    return result.ok ? { ...result, source: storedSource } : result;
  }

  function createTestResult(result: DetectSourceResult, token: string): SourceTest {
    if (!result.ok) return { status: 'failed', failure: result.failure };
    const now = services.clock.getTime();
    const buffer = mergeReadings(EMPTY_READING_BUFFER, result.readings, now);
    const warning = getReadingsWarning(buffer, now);
    return {
      status: 'connected',
      source: result.source,
      token,
      reading: buffer.readings[0],
      warning,
    };
  }

  async function testInput(input: SourceInput): Promise<void> {
    Keyboard.dismiss();
    // Shows what is being tested, with a pasted link's token moved to its own field.
    setValue('url', input.url);
    setValue('token', input.token);
    currentTestId.current += 1;
    const testId = currentTestId.current;
    setTest({ status: 'testing' });
    const result = await fetchSource(input);
    if (testId === currentTestId.current) setTest(createTestResult(result, input.token));
  }

  return {
    control,
    isDirty: formState.isDirty,
    test,
    runTest: () => void handleSubmit(testInput)(),
    resetTest: () => {
      currentTestId.current += 1;
      setTest({ status: 'untested' });
    },
  };
}
