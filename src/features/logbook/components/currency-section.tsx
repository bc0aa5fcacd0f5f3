import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, useMemo, useState } from 'react';

import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { SectionLabel } from '@/components/section-label';
import { formatCount } from '@/utils/format';
import { groupBy } from '@/utils/group-by';
import { useToday } from '@/utils/use-today';

import type { Currency } from '../currency/currency';
import { listCurrencies } from '../currency/list-currencies';
import type { Logbook } from '../use-logbook';
import { CurrencyRow } from './currency-row';
import { CurrencySheet } from './currency-sheet';

export function CurrencySection({ logbook }: { logbook: Logbook }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [selectedCurrency, setSelectedCurrency] = useState<Currency>();
  const currenciesByScope = useMemo(
    () => groupBy(listCurrencies(logbook, today), ({ scope }) => scope),
    [logbook, today],
  );
  const unclassifiedCount = logbook.aircraft.filter(({ categoryClass }) => !categoryClass).length;

  return (
    <>
      {unclassifiedCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(unclassifiedCount, 'aircraft has', 'aircraft have')} no category and class, so those flights do not count for currency.`}
          action={{ label: 'Fix', onPress: () => navigation.navigate('LogbookAircraft') }}
        />
      )}
      {[...currenciesByScope].map(([scope = 'Pilot', currencies]) => (
        <Fragment key={scope}>
          <SectionLabel title={`Currency · ${scope}`} />
          {currencies.map((currency) => (
            <CurrencyRow
              key={currency.title}
              currency={currency}
              onPress={() => setSelectedCurrency(currency)}
            />
          ))}
        </Fragment>
      ))}
      {!logbook.credentials.certificateLevel && (
        <ListRow
          title="Add your certificate and medical"
          subtitle="See every date that applies to you"
          icon="identification-card"
          tone="primary"
          cardTone="primary"
          onPress={() => navigation.navigate('PilotCredentials')}
        />
      )}
      {selectedCurrency && (
        <CurrencySheet
          currency={selectedCurrency}
          onDismissed={() => setSelectedCurrency(undefined)}
        />
      )}
    </>
  );
}
