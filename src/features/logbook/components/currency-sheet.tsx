import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/notice';
import { SectionLabel } from '@/components/section-label';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { SourceLink } from '@/features/library';

import type { Currency } from '../currency/currency';
import { describeValidity } from '../currency/describe-currency';
import { STATUS_TONES } from './currency-styles';
import { FlightRow } from './flight-row';

interface CurrencySheetProps {
  currency: Currency;
  onDismissed(): void;
}

export function CurrencySheet({ currency, onDismissed }: CurrencySheetProps): ReactElement {
  const navigation = useNavigation();
  const [state, setState] = useState<'open' | 'closing' | 'openingRule'>('open');
  const { title, scope, status, shortfall, remedy, rule, countedFlights } = currency;
  const isLapsed = status === 'notCurrent';

  function finishClosing(): void {
    onDismissed();
    if (state === 'openingRule') navigation.navigate('LibraryReader', rule);
  }

  return (
    <Sheet
      visible={state === 'open'}
      title={scope ? `${title}: ${scope}` : title}
      onClose={() => setState('closing')}
      onDismissed={finishClosing}
    >
      <View className="gap-3">
        <Notice
          tone={STATUS_TONES[status]}
          title={isLapsed ? 'Not current' : 'Current'}
          message={[describeValidity(currency), shortfall].filter(Boolean).join('. ')}
        />
        <SectionLabel title={isLapsed ? 'What restores it' : 'What renews it'} />
        <Text>{remedy}</Text>
        <SourceLink citation={rule} onPress={() => setState('openingRule')} />
        {countedFlights.length > 0 && <SectionLabel title="Flights counted" />}
        {countedFlights.map((flight) => (
          <FlightRow key={flight.id} flight={flight} showsYear />
        ))}
      </View>
    </Sheet>
  );
}
