import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Ringing } from '../../../domain/alerts/ringing';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBackButton } from '../../../hooks/useBackButton';
import { useMonitorState } from '../../../hooks/useMonitorState';
import { useSettings } from '../../../hooks/useSettings';
import { getNotificationContent } from '../../../monitor/outputs/notificationContent';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { useFlash } from '../hooks/useFlash';
import { GlucoseAlert } from './GlucoseAlert';
import { HouseholdAlert } from './HouseholdAlert';
import { PREVIEW_TITLE, PreviewAlert } from './PreviewAlert';

function AlertContent({ ringing }: { ringing: Ringing }): ReactElement {
  switch (ringing.kind) {
    case 'glucose':
      return <GlucoseAlert alert={ringing.alert} />;
    case 'household':
      return <HouseholdAlert alert={ringing.alert} ramp={ringing.ramp} />;
    case 'preview':
      return <PreviewAlert ramp={ringing.ramp} />;
  }
}

export function AlertLayer({ ringing }: { ringing: Ringing }): ReactElement {
  const { unit } = useSettings();
  const readings = useMonitorState((state) => state.readings);
  const isFlashLit = useFlash(ringing.ramp);
  const content = getNotificationContent(ringing, readings, unit);
  const summary = content ? `${content.title}. ${content.body}` : PREVIEW_TITLE;

  useAnnouncement(summary);
  useBackButton(() => undefined);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View role="alertdialog" aria-modal aria-label={summary} style={StyleSheet.absoluteFill}>
      <ThemeProvider name={isFlashLit ? 'alertFlash' : 'alert'}>
        <AlertContent ringing={ringing} />
      </ThemeProvider>
    </View>
  );
}
