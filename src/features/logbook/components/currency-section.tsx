import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, useState } from 'react';

import { useDeferredItems } from '@/components/deferred-content';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { SectionLabel } from '@/components/section-label';
import { formatCount } from '@/utils/format';
import { groupBy } from '@/utils/group-by';

import type { Currency } from '../currency/currency';
import type { Logbook } from '../use-logbook';
import { CurrencyRow } from './currency-row';
import { CurrencySheet } from './currency-sheet';

const FIRST_FRAME_ROW_COUNT = 4;

interface CurrencySectionProps {
  logbook: Logbook;
  currencies: Currency[];
}

export function CurrencySection({ logbook, currencies }: CurrencySectionProps): ReactElement {
  const navigation = useNavigation();
  const [selectedCurrency, setSelectedCurrency] = useState<Currency>();
  const currenciesByScope = groupBy(
    useDeferredItems(currencies, FIRST_FRAME_ROW_COUNT),
    ({ scope }) => scope,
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
      {[...currenciesByScope].map(([scope = 'Pilot', scopeCurrencies]) => (
        <Fragment key={scope}>
          <SectionLabel title={`Currency · ${scope}`} />
          {scopeCurrencies.map((currency) => (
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
