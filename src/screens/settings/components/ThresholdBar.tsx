import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '../../../hooks/useSettings';

/** The bar extends this far beyond the outer thresholds. */
const URGENT_LOW_SPAN_MGDL = 20;
const HIGH_SPAN_MGDL = 70;

/** Draws the four glucose ranges to scale. Decorative: the rows below it give the values. */
export function ThresholdBar(): ReactElement {
  const { urgentLowMgdl, lowMgdl, highMgdl } = useSettings();
  const segments = [
    { className: 'bg-urgent', spanMgdl: URGENT_LOW_SPAN_MGDL },
    { className: 'bg-fail opacity-70', spanMgdl: lowMgdl - urgentLowMgdl },
    { className: 'bg-inRange', spanMgdl: highMgdl - lowMgdl },
    { className: 'bg-highlight', spanMgdl: HIGH_SPAN_MGDL },
  ];

  return (
    <View aria-hidden className="flex-row gap-[3px] px-4 pb-1 pt-4">
      {segments.map(({ className, spanMgdl }) => (
        <View
          key={className}
          className={`h-2.5 min-w-2.5 rounded-full ${className}`}
          style={{ flexGrow: spanMgdl }}
        />
      ))}
    </View>
  );
}
