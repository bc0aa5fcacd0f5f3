import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';

import { Chip } from '@/components/chip';
import { ChipGroup } from '@/components/chip-group';

import { listFlownAircraft } from '../flights';
import type { Logbook } from '../use-logbook';
import { AircraftSheet } from './aircraft-sheet';

const COLLAPSED_COUNT = 4;

interface AircraftChooserProps {
  logbook: Logbook;
  selectedId?: string;
  error?: string;
  onSelect(aircraftId: string): void;
}

/** Lists the most recently flown aircraft first, and can add one. */
export function AircraftChooser({
  logbook,
  selectedId,
  error,
  onSelect,
}: AircraftChooserProps): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const aircraft = useMemo(
    () => [...new Set([...listFlownAircraft(logbook.flights), ...logbook.aircraft])],
    [logbook],
  );
  const shownAircraft = aircraft.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_COUNT || id === selectedId,
  );

  return (
    <ChipGroup label="Aircraft" error={error}>
      {shownAircraft.map(({ id, registration, type }) => (
        <Chip
          key={id}
          label={type && type !== registration ? `${registration} · ${type}` : registration}
          selected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
      {shownAircraft.length < aircraft.length && (
        <Chip label={`All ${aircraft.length}`} onPress={() => setIsExpanded(true)} />
      )}
      <Chip label="Add aircraft" icon={Plus} onPress={() => setIsAdding(true)} />
      {isAdding && <AircraftSheet onSaved={onSelect} onDismissed={() => setIsAdding(false)} />}
    </ChipGroup>
  );
}
