import type { ReactElement } from 'react';

import { Card } from '@/components/card';
import { GradientBanner } from '@/components/gradient-banner';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { StreakCard, useProgress } from '@/features/progress';
import { formatCalendarDate } from '@/utils/calendar-date';
import { formatCount } from '@/utils/format';

import { BuySaverButton } from '../components/buy-saver-button';
import { MissedDaySummary } from '../components/missed-day-summary';
import { SaverShield } from '../components/saver-shield';
import { SpendSaverButton } from '../components/spend-saver-button';
import { countSavers } from '../savers';
import { useCheckout } from '../use-billing';
import { useProAccess } from '../use-pro-access';
import { useSaverBalance } from '../use-savers';

const RECENT_SAVER_COUNT = 5;
const MONTHLY_STATUSES = {
  locked: { subtitle: 'One free every month with Pro', label: 'Pro', tone: 'warning' },
  available: { subtitle: 'Spent before any that you bought', label: 'Ready', tone: 'success' },
  used: { subtitle: 'The next comes on the\u00a01st', label: 'Used', tone: 'neutral' },
} as const;

export function StreakSaversScreen(): ReactElement {
  const progress = useProgress();
  const balance = useSaverBalance();
  const checkout = useCheckout();
  const { isUnlocked, requirePro } = useProAccess('monthlySaver');
  const { subtitle, ...pillProps } = MONTHLY_STATUSES[balance.monthlyStatus];
  const savedDates = [...(progress?.saverDates ?? [])]
    .sort()
    .reverse()
    .slice(0, RECENT_SAVER_COUNT);

  return (
    <Screen
      title="Streak-savers"
      footer={
        progress?.savableDate ? (
          <SpendSaverButton missedDate={progress.savableDate} />
        ) : (
          <BuySaverButton checkout={checkout} />
        )
      }
    >
      {progress?.savableDate ? (
        <Card>
          <MissedDaySummary progress={progress} />
        </Card>
      ) : (
        <>
          <GradientBanner
            overline="Ready to use"
            title={formatCount(countSavers(balance), 'saver')}
            subtitle="Miss one day and we offer a saver the next time you open Runup."
            illustration={<SaverShield size={112} />}
          />
          <StreakCard />
        </>
      )}
      <SectionLabel title="Your savers" />
      <ListGroup>
        <ListRow
          variant="plain"
          icon="crown"
          tone="warning"
          title="Monthly saver"
          subtitle={subtitle}
          trailing={<Pill {...pillProps} />}
          onPress={isUnlocked ? undefined : () => requirePro()}
        />
        <ListRow
          variant="plain"
          icon="shopping-bags"
          tone="teal"
          title="Purchased savers"
          subtitle="They never expire"
          trailing={<Pill label={`${balance.purchasedCount} left`} tone="primary" />}
        />
      </ListGroup>
      {savedDates.length > 0 && (
        <>
          <SectionLabel title="Recently saved" />
          <ListGroup>
            {savedDates.map((date) => (
              <ListRow
                key={date}
                variant="plain"
                leading={<SaverShield size={32} />}
                title={formatCalendarDate(date, 'EEEE, MMM d, yyyy')}
              />
            ))}
          </ListGroup>
        </>
      )}
      <Text variant="small" tone="muted" className="px-2 text-center">
        A saver covers exactly one missed day. It keeps your streak and does not add to it.
      </Text>
    </Screen>
  );
}
