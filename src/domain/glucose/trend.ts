import type { Trend } from './reading';

export const TREND_LABELS: Record<Trend, string> = {
  DoubleDown: 'Falling fast',
  SingleDown: 'Falling',
  FortyFiveDown: 'Falling slowly',
  Flat: 'Steady',
  FortyFiveUp: 'Rising slowly',
  SingleUp: 'Rising',
  DoubleUp: 'Rising fast',
  None: 'No trend',
};
