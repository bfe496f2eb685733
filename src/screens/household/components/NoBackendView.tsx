import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { navigateBack } from '../../../components/navigation';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function NoBackendView(): ReactElement {
  return (
    <Screen footer={<Button label="Go back" variant="secondary" onPress={navigateBack} />}>
      <ScreenHeader subtitle="Just this phone" title="Household" onBack={navigateBack} />
      <EmptyState
        icon={CloudOff}
        title="Households aren’t available"
        detail="This copy of Emberwatch has no household server, so it can’t ring another phone. Each carer can still connect the glucose source and run their own night."
      />
    </Screen>
  );
}
