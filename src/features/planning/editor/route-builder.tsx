import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DeferredContent } from '@/components/deferred-content';
import { useFieldBinding } from '@/components/form/form-context';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';

import { RoutePreview } from '../map/route-preview';
import type { Waypoint } from '../plan';
import { PasteSheet } from './paste-sheet';
import { MAX_WAYPOINT_COUNT } from './plan-form';
import { WaypointSheet } from './waypoint-sheet';

type PointRole = 'departure' | 'waypoint' | 'destination';

/** A search whose result is inserted at `index`, replacing `removeCount` points. */
interface PointSearch {
  role: PointRole;
  index: number;
  removeCount: 0 | 1;
}

function getPointRole(index: number, pointCount: number): PointRole {
  if (index === 0) return 'departure';
  return index === pointCount - 1 ? 'destination' : 'waypoint';
}

/** The form field for a route's points. */
export function RouteBuilder(): ReactElement {
  const { value: waypoints, error, onChange } = useFieldBinding<Waypoint[]>();
  const [openSheet, setOpenSheet] = useState<'search' | 'paste'>();
  const [search, setSearch] = useState<PointSearch>({
    role: 'departure',
    index: 0,
    removeCount: 0,
  });
  // Once the route has both ends, a new point goes before the destination.
  const newIndex = waypoints.length < 2 ? waypoints.length : waypoints.length - 1;
  const newRole = getPointRole(newIndex, waypoints.length + 1);

  function splicePoints(index: number, removeCount: number, ...points: Waypoint[]): void {
    onChange([...waypoints.slice(0, index), ...points, ...waypoints.slice(index + removeCount)]);
  }

  function swapWithNext(index: number): void {
    splicePoints(index, 2, ...waypoints.slice(index, index + 2).reverse());
  }

  function openSearch(nextSearch: PointSearch): void {
    setSearch(nextSearch);
    setOpenSheet('search');
  }

  return (
    <>
      <Card padding="none">
        {waypoints.length > 0 && <RoutePreview waypoints={waypoints} />}
        <View className="gap-1 py-2 pl-4 pr-1">
          {waypoints.map(({ ident, name }, index) => {
            const role = getPointRole(index, waypoints.length);
            return (
              <View key={index} className="flex-row items-center">
                <Pressable
                  role="button"
                  aria-label={`Change ${role} ${ident}`}
                  className="min-h-12 flex-1 flex-row items-center gap-3 active:opacity-60"
                  onPress={() => openSearch({ role, index, removeCount: 1 })}
                >
                  <View
                    className={`h-4 w-4 rounded-full border-4 border-magenta ${role === 'waypoint' ? 'bg-card' : 'bg-magenta'}`}
                  />
                  <View className="flex-1">
                    <Text variant="strong">{ident}</Text>
                    <Text variant="caption" tone="muted" numberOfLines={1}>
                      {name}
                    </Text>
                  </View>
                </Pressable>
                {index > 0 && (
                  <IconButton
                    icon={ChevronUp}
                    label={`Move ${ident} earlier`}
                    onPress={() => swapWithNext(index - 1)}
                  />
                )}
                {index < waypoints.length - 1 && (
                  <IconButton
                    icon={ChevronDown}
                    label={`Move ${ident} later`}
                    onPress={() => swapWithNext(index)}
                  />
                )}
                <IconButton
                  icon={X}
                  label={`Remove ${ident}`}
                  onPress={() => splicePoints(index, 1)}
                />
              </View>
            );
          })}
        </View>
        <View className="flex-row items-center gap-2 px-3 pb-3">
          <Button
            label={`Add ${newRole}`}
            icon={Plus}
            size="small"
            variant={newRole === 'waypoint' ? 'outline' : 'filled'}
            disabled={waypoints.length >= MAX_WAYPOINT_COUNT}
            className="flex-1"
            onPress={() => openSearch({ role: newRole, index: newIndex, removeCount: 0 })}
          />
          <IconButton
            icon={ClipboardPaste}
            label="Paste a route"
            variant="tinted"
            onPress={() => setOpenSheet('paste')}
          />
          {waypoints.length > 1 && (
            <IconButton
              icon={ArrowDownUp}
              label="Reverse the route"
              variant="tinted"
              onPress={() => onChange([...waypoints].reverse())}
            />
          )}
        </View>
      </Card>
      {error ? <Notice tone="danger" message={error} /> : null}
      <DeferredContent>
        <WaypointSheet
          visible={openSheet === 'search'}
          title={`Choose a ${search.role}`}
          isAirportOnly={search.role !== 'waypoint'}
          origin={waypoints[search.index - 1]}
          onClose={() => setOpenSheet(undefined)}
          onSelect={(waypoint) => {
            // The sheet still takes presses while it slides away.
            if (openSheet === 'search') splicePoints(search.index, search.removeCount, waypoint);
            setOpenSheet(undefined);
          }}
        />
        <PasteSheet
          visible={openSheet === 'paste'}
          onSubmit={onChange}
          onClose={() => setOpenSheet(undefined)}
        />
      </DeferredContent>
    </>
  );
}
