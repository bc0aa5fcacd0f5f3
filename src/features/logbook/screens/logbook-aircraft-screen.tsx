import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { showSaveError } from '@/components/show-save-error';
import { EmptyView } from '@/components/state-views';
import { showToast } from '@/components/toast';
import { useRecordWriter } from '@/sync';
import { groupBy } from '@/utils/group-by';

import { CLASS_LABELS } from '../aircraft-classes';
import { AircraftSheet } from '../components/aircraft-sheet';
import { LogbookGate } from '../components/logbook-gate';
import { formatHours, sumFlights } from '../flights';
import type { LogAircraft } from '../types';
import { type Logbook, logAircraft } from '../use-logbook';

function AircraftRow({
  aircraft,
  hours,
  onPress,
}: {
  aircraft: LogAircraft;
  hours: number;
  onPress(): void;
}): ReactElement {
  const { registration, type, categoryClass, isTailwheel, isSimulator } = aircraft;
  const aircraftIcon = categoryClass === 'helicopter' ? 'helicopter' : 'small-airplane';
  return (
    <View className="pb-3">
      <ListRow
        title={registration}
        subtitle={[type, categoryClass && CLASS_LABELS[categoryClass], isTailwheel && 'Tailwheel']
          .filter(Boolean)
          .join(' · ')}
        icon={isSimulator ? 'desktop-computer' : aircraftIcon}
        tone="primary"
        trailing={
          categoryClass ? (
            <Pill label={`${formatHours(hours)} h`} tone="violet" />
          ) : (
            <Pill label="Set class" tone="warning" />
          )
        }
        onPress={onPress}
      />
    </View>
  );
}

function LogbookAircraftView({ logbook }: { logbook: Logbook }): ReactElement {
  const writer = useRecordWriter(logAircraft);
  const [editor, setEditor] = useState<{ aircraft?: LogAircraft }>();
  const flightsByAircraft = useMemo(
    () => groupBy(logbook.flights, (flight) => flight.aircraftId),
    [logbook],
  );
  const aircraft = [...logbook.aircraft].sort((first, second) =>
    first.registration.localeCompare(second.registration),
  );
  const unusedAircraftId =
    editor?.aircraft && !flightsByAircraft.has(editor.aircraft.id) ? editor.aircraft.id : undefined;

  async function deleteAircraft(id: string): Promise<void> {
    setEditor(undefined);
    await writer.remove(id);
    showToast({
      message: 'Aircraft deleted',
      onUndo: () => void writer.save(id, {}).catch(showSaveError),
    });
  }

  return (
    <Screen
      title="My aircraft"
      scroll={false}
      padded={false}
      footer={<Button label="Add aircraft" icon={Plus} onPress={() => setEditor({})} />}
    >
      {aircraft.length === 0 ? (
        <EmptyView
          title="No aircraft yet"
          message="Add the aircraft that you fly. Its class decides what each flight counts for."
        />
      ) : (
        <FlashList
          data={aircraft}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <AircraftRow
              aircraft={item}
              hours={sumFlights(flightsByAircraft.get(item.id) ?? [], ({ hours }) => hours)}
              onPress={() => setEditor({ aircraft: item })}
            />
          )}

          contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4 }}
        />
      )}
      {editor && (
        <AircraftSheet
          aircraft={editor.aircraft}
          onDelete={
            unusedAircraftId
              ? () => void deleteAircraft(unusedAircraftId).catch(showSaveError)
              : undefined
          }
          onDismissed={() => setEditor(undefined)}
        />
      )}
    </Screen>
  );
}

export function LogbookAircraftScreen(): ReactElement {
  return (
    <LogbookGate title="My aircraft">
      {(logbook) => <LogbookAircraftView logbook={logbook} />}
    </LogbookGate>
  );
}
