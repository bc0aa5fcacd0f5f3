import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/card';
import { ColorIcon } from '@/components/color-icon';
import { Text } from '@/components/text';
import { useToday } from '@/utils/use-today';

import { summarizeLogbook } from '../summarize-logbook';
import type { Logbook } from '../use-logbook';
import { CurrencySection } from './currency-section';
import { TotalTimeBanner } from './total-time-banner';

const TOOLS = [
  { route: 'FlightCheck', label: 'Can I fly?', icon: 'vertical-traffic-light' },
  { route: 'LogbookTotals', label: 'Totals', icon: 'bar-chart' },
  { route: 'LogbookAircraft', label: 'Aircraft', icon: 'small-airplane' },
  { route: 'PilotCredentials', label: 'Ratings', icon: 'identification-card' },
] as const;

export function LogbookSummary({ logbook }: { logbook: Logbook }): ReactElement {
  const navigation = useNavigation();
  const { totalHours, months, currencies } = summarizeLogbook(logbook, useToday());
  return (
    <View className="gap-3 pb-3">
      <TotalTimeBanner totalHours={totalHours} months={months} />
      <View className="flex-row gap-2">
        {TOOLS.map(({ route, label, icon }) => (
          <PressableCard
            key={route}
            label={label}
            padding="none"
            className="flex-1"
            contentClassName="items-center gap-1 py-2"
            onPress={() => navigation.navigate(route)}
          >
            <ColorIcon name={icon} size={28} />
            <Text variant="small" weight="extrabold" className="text-center">
              {label}
            </Text>
          </PressableCard>
        ))}
      </View>
      <CurrencySection logbook={logbook} currencies={currencies} />
    </View>
  );
}
