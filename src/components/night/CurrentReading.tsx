import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Reading } from '../../domain/glucose/reading';
import { isReadingOld } from '../../domain/glucose/readingAge';
import { formatGlucose, GLUCOSE_UNIT_LABELS } from '../../domain/glucose/units';
import { formatElapsedTime } from '../../domain/time/formatDuration';
import { useSettings } from '../../hooks/useSettings';
import { useTimeSelector } from '../../hooks/useTime';
import { TYPOGRAPHY, type FontWeight } from '../../theme/typography';
import { AppText } from '../AppText';
import { TrendArrow } from '../TrendArrow';

/** The largest font size at which "22.2" and a double arrow fit, as a fraction of the window. */
const FONT_SIZE_RATIOS = { width: 0.33, height: 0.155 };
/** "LOW" and "HIGH" are wider than any number. */
const WORD_SCALE = 0.75;

interface CurrentReadingProps {
  reading: Reading;
  weight: FontWeight;
}

/** The value, arrow, unit and age of `reading`. An old reading is grey and says so in words. */
export function CurrentReading({ reading, weight }: CurrentReadingProps): ReactElement {
  const { unit } = useSettings();
  const { width, height } = useWindowDimensions();
  const age = useTimeSelector((now) => formatElapsedTime(reading.at, now));
  const isOld = useTimeSelector((now) => isReadingOld(reading, now));

  const value = formatGlucose(reading.mgdl, unit);
  const isWord = Number.isNaN(Number(value));
  const sizePx = Math.min(
    TYPOGRAPHY.display.fontSize,
    width * FONT_SIZE_RATIOS.width,
    height * FONT_SIZE_RATIOS.height,
  );
  const color = isOld ? 'oldReading' : 'text';
  const scaleLabel = isWord ? 'Beyond the sensor’s range' : GLUCOSE_UNIT_LABELS[unit];

  return (
    <View className="items-center">
      <View className="flex-row items-center gap-1.5">
        <AppText
          variant="display"
          weight={weight}
          color={color}
          isTabular
          style={{ fontSize: isWord ? sizePx * WORD_SCALE : sizePx, lineHeight: sizePx * 1.1 }}
        >
          {value}
        </AppText>
        <TrendArrow trend={reading.trend} color={color} size={sizePx * 0.38} />
      </View>
      <AppText
        variant="large"
        color={isOld ? 'oldReading' : 'textSecondary'}
        isTabular
        className="text-center"
      >
        {isOld ? 'Old reading' : scaleLabel} · {age}
      </AppText>
    </View>
  );
}
