import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { describeAlert, describeGap, describeNight } from '../../../domain/history/describeHistory';
import {
  findQuietNight,
  type HistoryEntry,
  type HistorySection,
} from '../../../domain/history/historySections';
import { use24HourClock } from '../../../hooks/useTime';
import { EventRow } from './EventRow';
import { TreatmentRow } from './TreatmentRow';

interface HistoryRowProps {
  entry: HistoryEntry;
  section: HistorySection;
}

function EntryContent({ entry, section }: HistoryRowProps): ReactElement {
  const uses24HourClock = use24HourClock();

  switch (entry.kind) {
    case 'treatment':
      return <TreatmentRow treatment={entry.treatment} />;
    case 'unreadableTreatment':
      return <EventRow variant="warning" text="A saved treatment can’t be read" />;
    case 'alert':
      return <EventRow variant="alert" text={describeAlert(entry.alert, uses24HourClock)} />;
    case 'gap':
      return <EventRow variant="warning" text={describeGap(entry.gap, uses24HourClock)} />;
    case 'night':
      return findQuietNight(section) ? (
        <ListRow icon={MoonStar} title="A quiet night" detail="No alerts, no treatments" />
      ) : (
        <EventRow variant="night" text={describeNight(entry.night, uses24HourClock)} />
      );
  }
}

/** Draws one slice of the section's card, so that the list can virtualize single rows. */
export function HistoryRow({ entry, section }: HistoryRowProps): ReactElement {
  const topClassName = entry === section.data[0] ? 'rounded-t-card border-t' : '';
  const bottomClassName = entry === section.data.at(-1) ? 'rounded-b-card' : '';

  return (
    <View
      className={`overflow-hidden border-x border-b border-border bg-surface ${topClassName} ${bottomClassName}`}
    >
      <EntryContent entry={entry} section={section} />
    </View>
  );
}
