import { useState, type ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { PumpChangeSheet } from '../../components/supplies/PumpChangeSheet';
import { UpdateFromPumpSheet } from '../../components/supplies/UpdateFromPumpSheet';
import { useTheme } from '../../theme/ThemeProvider';
import { CheckGroups } from './components/CheckGroups';
import { ChecklistFooter } from './components/ChecklistFooter';
import { ChecklistHeader } from './components/ChecklistHeader';
import { HouseholdNotice } from './components/HouseholdNotice';
import { InsulinCard } from './components/InsulinCard';
import type { RowControls } from './components/RowButtons';
import { TestSoundSheet } from './components/TestSoundSheet';
import { useChecklist } from './hooks/useChecklist';
import { useFixActions } from './hooks/useFixActions';
import { useRowScroll } from './hooks/useRowScroll';
import { useTestSound } from './hooks/useTestSound';

export function ChecklistScreen(): ReactElement {
  const { colors } = useTheme();
  const checklist = useChecklist();
  const { input, rows, refreshAll } = checklist;
  const testSound = useTestSound(checklist.setSoundConfirmation);
  const fixes = useFixActions({ refreshAll, playSound: testSound.playSound });
  const { scrollViewRef, contentRef, registerRow, scrollToRow } = useRowScroll();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const insulinRow = rows.find(({ key }) => key === 'insulin');
  const controls: RowControls = {
    busyKeys: fixes.busyKeys,
    onFix: fixes.runFix,
    onConfirm: checklist.confirmFailure,
    onUndoConfirmation: checklist.undoConfirmation,
  };

  function handlePull(): void {
    setIsRefreshing(true);
    void refreshAll().then(() => setIsRefreshing(false));
  }

  return (
    <>
      <Screen
        scrollViewRef={scrollViewRef}
        footer={<ChecklistFooter checklist={checklist} onShowRow={scrollToRow} />}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handlePull}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
      >
        <View ref={contentRef} collapsable={false} className="gap-3.5">
          <ChecklistHeader rows={rows} now={input.now} />
          <HouseholdNotice />
          {insulinRow && (
            <InsulinCard
              ref={registerRow('insulin')}
              row={insulinRow}
              input={input}
              controls={controls}
            />
          )}
          <CheckGroups
            rows={rows}
            controls={controls}
            registerRow={registerRow}
            onTestSound={testSound.playSound}
          />
        </View>
      </Screen>
      <TestSoundSheet testSound={testSound} />
      <UpdateFromPumpSheet isOpen={fixes.openSheet === 'pumpReading'} onClose={fixes.closeSheet} />
      <PumpChangeSheet isOpen={fixes.openSheet === 'pumpChange'} onClose={fixes.closeSheet} />
    </>
  );
}
