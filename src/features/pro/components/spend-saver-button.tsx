import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import type { CalendarDate } from '@/utils/calendar-date';

import { countSavers } from '../savers';
import { useCheckout } from '../use-billing';
import { useSaverBalance, useSpendSaver } from '../use-savers';
import { BuySaverButton } from './buy-saver-button';

/** Spends a saver on `missedDate`, buying one first when the user has none. */
export function SpendSaverButton({ missedDate }: { missedDate: CalendarDate }): ReactElement {
  const balance = useSaverBalance();
  const spending = useSpendSaver();
  const checkout = useCheckout({ onPurchased: () => spending.mutate(missedDate) });

  const needsPurchase = countSavers(balance) === 0 && !checkout.hasPurchased;
  if (needsPurchase && !spending.isPending && !spending.isSuccess) {
    return <BuySaverButton checkout={checkout} />;
  }
  return (
    <>
      {spending.error && <Notice tone="danger" message={getErrorMessage(spending.error)} />}
      <Button
        label={
          balance.monthlyStatus === 'available'
            ? 'Use my free Pro saver'
            : `Use a saver (${balance.purchasedCount} left)`
        }
        loading={spending.isPending || checkout.isBuying}
        onPress={() => spending.mutate(missedDate)}
      />
    </>
  );
}
