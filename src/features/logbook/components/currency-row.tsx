import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useToday } from '@/utils/use-today';

import type { Currency } from '../currency/currency';
import { describeStatus, summarizeCurrency } from '../currency/describe-currency';
import { KIND_STYLES, STATUS_TONES } from './currency-styles';

export function CurrencyRow({
  currency,
  onPress,
}: {
  currency: Currency;
  onPress?(): void;
}): ReactElement {
  const { kind, title, status, shortfall } = currency;
  const statusLabel = describeStatus(currency, useToday());
  return (
    <ListRow
      {...KIND_STYLES[kind]}
      title={title}
      subtitle={summarizeCurrency(currency)}
      trailing={<Pill label={statusLabel} tone={STATUS_TONES[status]} className="max-w-24" />}
      onPress={onPress}
    >
      {status === 'dueSoon' && shortfall && (
        <Text variant="small" weight="bold" tone="warning">
          {shortfall}
        </Text>
      )}
    </ListRow>
  );
}
