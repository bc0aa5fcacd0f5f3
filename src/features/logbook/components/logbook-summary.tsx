import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/section-label';
import { Tile } from '@/components/tile';
import { TileGrid } from '@/components/tile-grid';

import type { Logbook } from '../use-logbook';
import { CurrencySection } from './currency-section';
import { TotalTimeBanner } from './total-time-banner';

export function LogbookSummary({ logbook }: { logbook: Logbook }): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="gap-3 pb-3">
      <TotalTimeBanner flights={logbook.flights} />
      <CurrencySection logbook={logbook} />
      <SectionLabel title="Tools" />
      <TileGrid>
        <Tile
          title="Can I fly on…"
          caption="One answer, with reasons"
          icon="vertical-traffic-light"
          tone="success"
          onPress={() => navigation.navigate('FlightCheck')}
        />
        <Tile
          title="Totals"
          caption={logbook.isStudent ? 'And hours to private' : 'By kind and month'}
          icon="bar-chart"
          tone="violet"
          onPress={() => navigation.navigate('LogbookTotals')}
        />
        <Tile
          title="My aircraft"
          caption="Type and class"
          icon="small-airplane"
          tone="magenta"
          onPress={() => navigation.navigate('LogbookAircraft')}
        />
        <Tile
          title="Certificates"
          caption="Ratings and medical"
          icon="identification-card"
          tone="primary"
          onPress={() => navigation.navigate('PilotCredentials')}
        />
      </TileGrid>
    </View>
  );
}
