import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { TreatmentEditor } from './components/TreatmentEditor';
import { TreatmentNotFound } from './components/TreatmentNotFound';

function StoredTreatmentEditor({ id }: { id: string }): ReactElement {
  const { stores } = useRuntime();
  // Read once, so that a deleted treatment stays on screen during the closing transition.
  const [original] = useState(() =>
    stores.treatments.getState().treatments.find((treatment) => treatment.id === id),
  );
  return original ? <TreatmentEditor original={original} /> : <TreatmentNotFound />;
}

export function TreatmentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (id === undefined) return <TreatmentEditor original={null} />;
  return <StoredTreatmentEditor key={id} id={id} />;
}
