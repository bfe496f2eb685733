import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';

export function PrivacyRow(): ReactElement {
  return (
    <ListRow
      icon={ShieldCheck}
      title="Only phone status is shared"
      detail="Never readings or treatments, so tell each other about every dose"
    />
  );
}
