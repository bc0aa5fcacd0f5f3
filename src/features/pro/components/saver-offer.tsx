import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState, useSyncExternalStore } from 'react';
import { z } from 'zod';

import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { useProgress } from '@/features/progress';
import { defineLocalValue, useLocalValue, useSyncStatus } from '@/sync';
import { addCalendarDays, toCalendarDate } from '@/utils/calendar-date';

import { MissedDaySummary } from './missed-day-summary';
import { SpendSaverButton } from './spend-saver-button';

const declinedSaverDate = defineLocalValue({ name: 'declinedSaverDate', schema: z.string() });

/** False while any screen, such as a lesson or a test, covers the tabs. */
function useAreTabsVisible(): boolean {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => navigation.addListener('state', onChange),
    [navigation],
  );
  // After a launch without a link, the root has no state until the first navigation.
  return useSyncExternalStore(subscribe, () => (navigation.getState()?.routes.length ?? 1) === 1);
}

/** Asks once about a single missed day. Closing it without an answer asks again at the next launch. */
export function SaverOffer(): ReactElement | null {
  const progress = useProgress();
  const { lastSyncedAt } = useSyncStatus();
  const isOnline = useIsOnline();
  const areTabsVisible = useAreTabsVisible();
  const [declinedDate, setDeclinedDate] = useLocalValue(declinedSaverDate);
  const [closedDate, setClosedDate] = useState<string>();
  if (!progress || declinedDate === undefined) return null;

  const yesterday = addCalendarDays(progress.today, -1);
  // Until today's first sync, yesterday's lesson may only be on another device.
  const isAwaitingSync =
    isOnline && (!lastSyncedAt || toCalendarDate(new Date(lastSyncedAt)) < progress.today);
  const isUnanswered =
    progress.savableDate !== undefined && ![declinedDate, closedDate].includes(yesterday);

  return (
    <Sheet
      visible={isUnanswered && areTabsVisible && !isAwaitingSync}
      onClose={() => setClosedDate(yesterday)}
      footer={
        <>
          <SpendSaverButton missedDate={yesterday} />
          <Button
            label="Let it reset"
            variant="ghost"
            tone="neutral"
            onPress={() => setDeclinedDate(yesterday)}
          />
        </>
      }
    >
      <MissedDaySummary progress={progress} />
    </Sheet>
  );
}
