import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet, SheetBody } from '../../../components/Sheet';
import { useRuntime } from '../../../hooks/useRuntime';
import { describeStorageProblems } from '../describeStorageProblems';

export function StorageProblemsSheet(): ReactElement {
  const { problems, dismissProblems } = useStore(useRuntime().stores.storageProblems);
  const { summary, items } = describeStorageProblems(problems);

  return (
    <Sheet
      isOpen={problems.length > 0}
      title="Some data couldn’t be read"
      onClose={dismissProblems}
    >
      <SheetBody footer={<Button label="I understand" onPress={dismissProblems} />}>
        <AppText color="textSecondary">{summary}</AppText>
        <Card>
          {items.map((item) => (
            <ListRow key={item.title} icon={DatabaseBackup} {...item} />
          ))}
        </Card>
      </SheetBody>
    </Sheet>
  );
}
