import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldProps {
  label?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Lays out a form control with its label above, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  useAnnouncement(error);

  return (
    <View className="gap-2">
      {label !== undefined && <AppText weight="bold">{label}</AppText>}
      {children}
      {error !== undefined && (
        <View className="flex-row gap-1.5">
          <View className="pt-0.5">
            <Icon icon={CircleAlert} color="fail" size={14} />
          </View>
          <AppText variant="detail" weight="semibold" color="fail" className="flex-1">
            {error}
          </AppText>
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
