import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Tile } from '@/components/tile';
import { TileGrid } from '@/components/tile-grid';
import { InboxButton, PilotSummaryCard } from '@/features/community';
import { useTotalTimeLabel } from '@/features/logbook';
import { useProfile } from '@/features/profile';

import { FEATURED_ITEMS, MENU_SECTIONS, type MenuItem, ROSTER_ITEM } from '../menu-sections';
import { Preloaders } from '../preloaders';

export function MoreScreen({ footer }: { footer?: ReactElement }): ReactElement {
  const navigation = useNavigation();
  const { role } = useProfile();
  // Reading the total also loads the logbook, so it opens without a wait.
  const totalTimeLabel = useTotalTimeLabel();

  function renderRow({ route, ...rowProps }: MenuItem, variant: 'card' | 'plain'): ReactElement {
    return (
      <ListRow
        key={route}
        {...rowProps}
        variant={variant}
        onPress={() => navigation.navigate(route)}
      />
    );
  }

  return (
    <Screen header="large" title="More" headerRight={<InboxButton />}>
      <PilotSummaryCard />
      {role === 'instructor' && renderRow(ROSTER_ITEM, 'card')}
      <SectionLabel title="Tools" />
      <TileGrid>
        {FEATURED_ITEMS.map(({ route, subtitle, ...tileProps }) => (
          <Tile
            key={route}
            {...tileProps}
            caption={(route === 'Logbook' && totalTimeLabel) || subtitle}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </TileGrid>
      {MENU_SECTIONS.map(({ title, items }) => (
        <Fragment key={title}>
          <SectionLabel title={title} />
          <ListGroup>{items.map((item) => renderRow(item, 'plain'))}</ListGroup>
        </Fragment>
      ))}
      {footer}
      <Preloaders />
    </Screen>
  );
}
