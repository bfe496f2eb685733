import type { ReactElement } from 'react';
import { SectionList, View, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScreenFrame } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatSectionSummary } from '../../domain/history/describeHistory';
import type { HistoryEntry, HistorySection } from '../../domain/history/historySections';
import { use24HourClock } from '../../hooks/useTime';
import { EmptyHistory } from './components/EmptyHistory';
import { HistoryRow } from './components/HistoryRow';
import { SectionHeader } from './components/SectionHeader';
import { useHistorySections } from './hooks/useHistorySections';

/** nativewind does not map `contentContainerClassName` for SectionList. */
const CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  paddingHorizontal: 20,
  paddingTop: 12,
  paddingBottom: 32,
};
/** Fills the first screen, counting section headers and footers. */
const INITIAL_ITEM_COUNT = 16;
const RENDERED_SCREEN_COUNT = 7;

export function HistoryScreen(): ReactElement {
  const { sections, hasOlderHistory, loadOlderHistory } = useHistorySections();
  const uses24HourClock = use24HourClock();
  const loadNextPage = (): void => void loadOlderHistory();

  const footer = hasOlderHistory ? (
    <Button label="Show earlier nights" variant="plain" onPress={loadNextPage} />
  ) : (
    <AppText variant="detail" color="textSecondary" className="text-center">
      Each night is listed from noon to noon. Treatments logged on another phone don’t appear here.
    </AppText>
  );

  return (
    <ScreenFrame>
      <SectionList<HistoryEntry, HistorySection>
        testID="history-list"
        sections={sections}
        renderItem={({ item, section }) => <HistoryRow entry={item} section={section} />}
        renderSectionHeader={({ section }) => (
          <SectionHeader
            startAt={section.startAt}
            summary={formatSectionSummary(section, uses24HourClock)}
          />
        )}
        ListHeaderComponent={<ScreenHeader title="History" subtitle="Logged on this phone" />}
        ListEmptyComponent={hasOlderHistory ? null : <EmptyHistory />}
        ListFooterComponent={sections.length > 0 ? <View className="p-4">{footer}</View> : null}
        onEndReached={loadNextPage}
        initialNumToRender={INITIAL_ITEM_COUNT}
        windowSize={RENDERED_SCREEN_COUNT}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={CONTENT_STYLE}
      />
    </ScreenFrame>
  );
}
