import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import type { GlucoseUnit } from '../../../domain/settings/settings';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { SOURCE_FAILURE_MESSAGES } from '../describeSourceTest';
import type { SourceTest } from '../hooks/useSourceForm';
import { ReadingCard } from './ReadingCard';

const PENDING_MESSAGES = {
  untested: { title: 'Not tested yet', detail: 'The latest reading will show here.' },
  testing: { title: 'Asking for the latest reading', detail: 'This can take a few seconds.' },
};

interface SourceTestResultProps {
  test: SourceTest;
  unit: GlucoseUnit;
}

export function SourceTestResult({ test, unit }: SourceTestResultProps): ReactElement {
  useAnnouncement(test.status === 'connected' ? (test.warning?.title ?? 'Connected') : undefined);

  if (test.status === 'failed') {
    return <Notice status="fail" {...SOURCE_FAILURE_MESSAGES[test.failure]} />;
  }
  if (test.status === 'connected') {
    const { reading, warning } = test;
    return (
      <>
        {reading && <ReadingCard reading={reading} unit={unit} hasWarning={warning !== null} />}
        {warning && <Notice status="warn" {...warning} />}
      </>
    );
  }
  return (
    <Card>
      <ListRow icon={PlugZap} {...PENDING_MESSAGES[test.status]} />
    </Card>
  );
}
